import type React from 'react';

interface LookUpFormProps {
  label: string;
  typed?: string;
}

export const LookUpForm: React.FC<LookUpFormProps> = ({ label, typed }) => (
  <form className="spread" role="search">
    <input
      name="q"
      type="search"
      aria-label={label}
      placeholder={label}
      defaultValue={typed}
      autoCapitalize="none"
    />
    <button className="chip filled">Find</button>
  </form>
);
