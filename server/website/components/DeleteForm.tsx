import type React from 'react';
import { Callout } from './Callout';
import { Form } from './Form';

interface DeleteFormProps {
  action: string;
  /** Such as "article". */
  noun: string;
  /** What is lost with it. */
  children: React.ReactNode;
}

export const DeleteForm: React.FC<DeleteFormProps> = ({
  action,
  noun,
  children,
}) => (
  <Form
    action={action}
    behind={`Delete this ${noun}`}
    submit="Delete for good"
    look="danger">
    <Callout tone="bad">{children} This can’t be undone.</Callout>
  </Form>
);
