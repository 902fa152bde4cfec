import type React from 'react';
import { Field, type Labelled } from './Field';

interface TextAreaProps extends Labelled {
  rows?: number;
  placeholder?: string;
}

export const TextArea: React.FC<TextAreaProps> = ({
  rows = 4,
  placeholder,
  ...field
}) => (
  <Field {...field}>
    {(control, typed) => (
      <textarea
        {...control}
        rows={rows}
        placeholder={placeholder}
        defaultValue={typed}
        dir="auto"
      />
    )}
  </Field>
);
