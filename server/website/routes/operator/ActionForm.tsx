import type React from 'react';
import { Form } from '../../components/Form';
import { TextArea } from '../../components/TextArea';

interface ActionFormProps {
  action: string;
  /** Such as "Remove" and "thread". */
  verb: string;
  noun: string;
  /** The target's name, for screen readers, where a page has several forms. */
  subject?: string;
  isDestructive?: boolean;
  /** A description of the action's effects. */
  children: React.ReactNode;
}

/** A collapsed confirmation form with an optional audit note. */
export const ActionForm: React.FC<ActionFormProps> = ({
  action,
  verb,
  noun,
  subject,
  isDestructive,
  children,
}) => (
  <Form
    action={action}
    behind={verb}
    subject={subject}
    submit={`${verb} this ${noun}`}
    look={isDestructive ? 'danger' : 'filled'}>
    <p className="muted">{children}</p>
    <TextArea
      name="note"
      label="Note for the audit log"
      hint="Only operators see it."
      rows={2}
      isOptional
    />
  </Form>
);
