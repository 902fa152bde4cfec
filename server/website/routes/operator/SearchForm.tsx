import type React from 'react';

interface SearchFormProps {
  label: string;
  query?: string;
}

export const SearchForm: React.FC<SearchFormProps> = ({ label, query }) => (
  <form className="look-up" role="search">
    <input
      name="q"
      type="search"
      aria-label={label}
      placeholder={label}
      defaultValue={query}
      autoCapitalize="none"
      dir="auto"
    />
    <button className="button">Find</button>
  </form>
);
