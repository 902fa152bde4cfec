import type React from 'react';
import { Field, type Labelled } from './Field';

interface SelectFieldProps extends Labelled {
  /** Each option's words, by its value. */
  options: Record<string, string>;
}

export const SelectField: React.FC<SelectFieldProps> = ({
  options,
  ...field
}) => (
  <Field {...field}>
    {(control, typed) => (
      <select {...control} required={false} defaultValue={typed}>
        {Object.entries(options).map(([value, words]) => (
          <option key={value} value={value}>
            {words}
          </option>
        ))}
      </select>
    )}
  </Field>
);
