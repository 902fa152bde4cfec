import React from 'react';
import { Checkbox } from './Checkbox';
import { FormContext } from './Form';

const FOLDED_ROWS = 9;

interface FieldRowsProps {
  name: string;
  /** What one row is, such as "Tier". */
  noun: string;
  /** How many to show while there are fewer. */
  least: number;
  most: number;
  /** A row's fields, each named `${row}.column`. */
  children: (row: string) => React.ReactNode;
}

/** A list that is edited in place, with blank rows to unfold for more. */
export const FieldRows: React.FC<FieldRowsProps> = ({
  name,
  noun,
  least,
  most,
  children,
}) => {
  const { typed } = React.use(FormContext);
  const filled = typed[name]?.length ?? 0;
  const shown = Math.max(least, filled);
  const rows = Array.from(
    { length: Math.min(most, shown + FOLDED_ROWS) },
    (_, index) => (
      <fieldset
        key={index}
        className="field-row"
        aria-label={`${noun} ${index + 1}`}>
        {children(`${name}.${index}`)}
        {index < filled && (
          <Checkbox name={`${name}.${index}.remove`} label="Remove" />
        )}
      </fieldset>
    ),
  );
  const folded = rows.splice(shown).reduceRight<React.ReactNode>(
    (later, row) => (
      <details className="another">
        <summary className="chip">Add another {noun.toLowerCase()}</summary>
        {row}
        {later}
      </details>
    ),
    null,
  );
  return (
    <div>
      {rows}
      {folded}
    </div>
  );
};
