import type React from 'react';
import { Form } from '../../components/Form';
import { TextArea } from '../../components/TextArea';

interface DecisionFormProps {
  action: string;
  /** Such as "Remove" and "thread". */
  verb: string;
  noun: string;
  isHarsh?: boolean;
  /** What will follow from it. */
  children: React.ReactNode;
}

/** Says what an action does before it is taken, and asks why. */
export const DecisionForm: React.FC<DecisionFormProps> = ({
  action,
  verb,
  noun,
  isHarsh,
  children,
}) => (
  <Form
    action={action}
    behind={verb}
    submit={`${verb} this ${noun}`}
    look={isHarsh ? 'danger' : 'filled'}>
    <p className="muted">{children}</p>
    <TextArea
      name="note"
      label="Note for the record"
      hint="Only operators see it."
      rows={2}
      isOptional
    />
  </Form>
);
