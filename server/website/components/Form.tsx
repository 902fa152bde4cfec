import { randomUUID } from 'node:crypto';
import React from 'react';
import { useFrame } from '../kit/frame';
import type { Typed } from '../kit/typed';

interface FormState {
  typed: Typed;
  faults: Record<string, string>;
}

export const FormContext = React.createContext<FormState>({
  typed: {},
  faults: {},
});

const BUTTONS = {
  filled: 'button',
  outlined: 'button outlined',
  danger: 'button danger',
  chip: 'chip',
};

interface FormProps {
  action: string;
  /** The button's label. Omit it when `children` include submit buttons. */
  submit?: string;
  look?: keyof typeof BUTTONS;
  /** Sent along unseen. They also tell apart the forms of one action. */
  hidden?: Record<string, string | undefined>;
  /** What the fields start with. */
  values?: Typed;
  hasUpload?: boolean;
  /** Keeps the form folded behind a chip with these words. */
  behind?: string;
  /** What it acts on, so that a screen reader can tell like buttons apart. */
  subject?: string;
  children?: React.ReactNode;
}

export const Form: React.FC<FormProps> = ({
  action,
  submit,
  look = 'filled',
  hidden = {},
  values = {},
  hasUpload,
  behind,
  subject,
  children,
}) => {
  const { issueCsrfToken, path, refused } = useFrame();
  const identity = [action, ...Object.values(hidden)].join(' ');
  const isRefused = refused?.typed._form === identity;
  const state = isRefused
    ? { typed: refused.typed, faults: refused.refusal.details.faults ?? {} }
    : { typed: values, faults: {} };
  const unseen = {
    ...hidden,
    _csrf: issueCsrfToken(),
    _page: path,
    _form: identity,
    _nonce: randomUUID(),
  };
  const spoken = subject && <span className="unseen"> {subject}</span>;

  const form = (
    <form
      className="stack"
      method="post"
      action={action}
      encType={hasUpload ? 'multipart/form-data' : undefined}>
      {Object.entries(unseen).map(([name, value]) => (
        <input key={name} type="hidden" name={name} value={value} />
      ))}
      <FormContext value={state}>{children}</FormContext>
      {submit && (
        <button className={BUTTONS[look]}>
          {submit}
          {!behind && spoken}
        </button>
      )}
    </form>
  );
  return behind ? (
    <details className={`fold fold-${look}`} open={isRefused}>
      <summary className="chip">
        <span className="when-folded">
          {behind}
          {spoken}
        </span>
        <span className="when-open">Never mind</span>
      </summary>
      {form}
    </details>
  ) : (
    form
  );
};
