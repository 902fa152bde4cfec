import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons';
import React from 'react';
import { typedAt } from '../kit/typed';
import { FormContext } from './Form';
import { Icon } from './Icon';

export interface Labelled {
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** For a `#fragment` to land on. */
  id?: string;
}

interface Control extends React.AriaAttributes {
  id: string;
  name: string;
  required: boolean;
  autoFocus: boolean;
}

interface FieldProps extends Labelled {
  children: (control: Control, typed: string) => React.ReactNode;
}

/** A control's label, hint and fault. The first one at fault takes the focus. */
export const Field: React.FC<FieldProps> = ({
  name,
  label,
  hint,
  isOptional,
  id,
  children,
}) => {
  const { typed, faults } = React.use(FormContext);
  const ownId = React.useId();
  const noteId = `${ownId}note`;
  const fault = faults[name];
  const control: Control = {
    id: id ?? ownId,
    name,
    required: !isOptional,
    autoFocus: Object.keys(faults)[0] === name,
    'aria-invalid': fault ? true : undefined,
    'aria-describedby': fault || hint ? noteId : undefined,
  };
  return (
    <div className="field">
      <div className="spread">
        <label htmlFor={control.id}>{label}</label>
        {isOptional && <span className="caption">Optional</span>}
      </div>
      {children(control, typedAt(typed, name))}
      {fault ? (
        <p id={noteId} className="fault">
          <Icon of={faCircleExclamation} />
          {fault}
        </p>
      ) : (
        hint && (
          <p id={noteId} className="caption">
            {hint}
          </p>
        )
      )}
    </div>
  );
};
