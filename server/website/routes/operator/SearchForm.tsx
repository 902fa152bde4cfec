import type React from 'react';

interface SearchFormProps {
  label: string;
  query?: string;
  /** The selected filter, which a search keeps. */
  filter?: string;
}

export const SearchForm: React.FC<SearchFormProps> = ({
  label,
  query,
  filter,
}) => (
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
    {filter && <input type="hidden" name="show" value={filter} />}
    <button className="button">Find</button>
  </form>
);
