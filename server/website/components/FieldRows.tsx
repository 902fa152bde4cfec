import { faChevronDown, faPlus } from '@fortawesome/free-solid-svg-icons';
import React from 'react';
import type { Texts } from '../kit/typed';
import { Checkbox } from './Checkbox';
import { FormContext } from './Form';
import { Icon } from './Icon';

const SPARE_ROW_COUNT = 9;

interface FieldRowsProps {
  name: string;
  /** What one row is, such as "Tier". */
  noun: string;
  /** Blank rows pad the list to this length. */
  minRows: number;
  maxRows: number;
  /** The line under a collapsed row's `name` column. */
  summarizeRow: (values: Texts) => string;
  /** A row's fields, each named `${row}.column`. */
  children: (row: string) => React.ReactNode;
}

/** An editable list. A filled row is collapsed unless it has an error. */
export const FieldRows: React.FC<FieldRowsProps> = ({
  name,
  noun,
  minRows,
  maxRows,
  summarizeRow,
  children,
}) => {
  const { typed, faults } = React.use(FormContext);
  const filledRows = Array.isArray(typed[name]) ? typed[name] : [];
  const visibleCount = Math.max(minRows, filledRows.length);
  const totalCount = Math.min(maxRows, visibleCount + SPARE_ROW_COUNT);

  const renderFields = (index: number): React.ReactNode => (
    <fieldset
      key={index}
      className="field-row"
      aria-label={`${noun} ${index + 1}`}>
      {children(`${name}.${index}`)}
      {index < filledRows.length && (
        <Checkbox name={`${name}.${index}.remove`} label="Remove" />
      )}
    </fieldset>
  );

  const renderVisibleRow = (index: number): React.ReactNode => {
    const values = filledRows[index];
    if (!values) {
      return renderFields(index);
    }
    const hasError = Object.keys(faults).some(field =>
      field.startsWith(`${name}.${index}.`),
    );
    return (
      <details key={index} className="filled-row" open={hasError}>
        <summary className="row">
          <span className="row-text">
            <span className="row-title">
              <bdi>{values.name}</bdi>
            </span>
            <span className="muted">{summarizeRow(values)}</span>
          </span>
          <Icon of={faChevronDown} />
        </summary>
        {renderFields(index)}
      </details>
    );
  };

  // Each spare row holds the next, so they appear one at a time without script.
  const renderSpareRows = (index: number): React.ReactNode =>
    index < totalCount && (
      <details className="another">
        <summary className="chip">
          <Icon of={faPlus} />
          Add another {noun.toLowerCase()}
        </summary>
        {renderFields(index)}
        {renderSpareRows(index + 1)}
      </details>
    );

  return (
    <div className="field-rows">
      {Array.from({ length: visibleCount }, (_, index) =>
        renderVisibleRow(index),
      )}
      {renderSpareRows(visibleCount)}
    </div>
  );
};
