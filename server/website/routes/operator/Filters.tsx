import type React from 'react';
import { useFrame } from '../../kit/frame';
import { withQuery } from '../../paths';

interface FiltersProps {
  /** Labels, keyed by the value of the `show` query parameter. */
  options: Record<string, string>;
  selected: string;
  /** The current search, which each link keeps. */
  query?: string;
}

export const Filters: React.FC<FiltersProps> = ({
  options,
  selected,
  query,
}) => {
  const [pathname = ''] = useFrame().path.split('?');
  return (
    <nav className="cluster" aria-label="Show">
      {Object.entries(options).map(([value, label]) => (
        <a
          key={value}
          className="chip"
          href={withQuery(pathname, { show: value, q: query })}
          aria-current={value === selected || undefined}>
          {label}
        </a>
      ))}
    </nav>
  );
};
