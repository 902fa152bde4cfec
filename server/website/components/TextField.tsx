import type React from 'react';
import { Field, type Labelled } from './Field';

/** Not `type="url"`, which would turn down `example.com`. */
export const ADDRESS_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  spellCheck: false,
} as const;

type TextFieldProps = Labelled & React.ComponentProps<'input'>;

export const TextField: React.FC<TextFieldProps> = ({
  name,
  label,
  hint,
  isOptional,
  id,
  ...input
}) => (
  <Field {...{ name, label, hint, isOptional, id }}>
    {(control, typed) => (
      <input
        {...control}
        defaultValue={typed}
        dir="auto"
        autoComplete="off"
        {...input}
      />
    )}
  </Field>
);
