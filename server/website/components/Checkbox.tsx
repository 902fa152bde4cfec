import React from 'react';
import { typedAt } from '../kit/typed';
import { FormContext } from './Form';

interface CheckboxProps {
  name: string;
  label: string;
}

export const Checkbox: React.FC<CheckboxProps> = ({ name, label }) => {
  const { typed } = React.use(FormContext);
  return (
    <label className="check">
      <input
        type="checkbox"
        name={name}
        defaultChecked={Boolean(typedAt(typed, name))}
      />
      {label}
    </label>
  );
};
