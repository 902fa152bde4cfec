import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { Empty } from './Empty';
import { Rows } from './Rows';
import { TextField } from './TextField';

interface LookUpProps {
  action: string;
  label: string;
  /** What was looked up: the query parameter `q`. */
  typed?: string;
  /** A row for each match. */
  children: React.ReactNode;
}

export const LookUp: React.FC<LookUpProps> = ({
  action,
  label,
  typed,
  children,
}) => (
  <div className="stack">
    <form className="card look-up" role="search" action={action}>
      <TextField
        name="q"
        label={label}
        type="search"
        defaultValue={typed}
        autoCapitalize="none"
      />
      <button className="button">Find</button>
    </form>
    <Rows
      empty={
        typed && (
          <Empty
            icon={faMagnifyingGlass}
            title="No matches"
            detail="Check the spelling, or try the first few letters."
          />
        )
      }>
      {children}
    </Rows>
  </div>
);
