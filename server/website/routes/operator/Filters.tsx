import type React from 'react';
import { useFrame } from '../../kit/frame';

interface FiltersProps {
  /** Labels, keyed by the value of the `show` query parameter. */
  options: Record<string, string>;
  selected: string;
}

export const Filters: React.FC<FiltersProps> = ({ options, selected }) => {
  const [pathname] = useFrame().path.split('?');
  return (
    <nav className="cluster" aria-label="Show">
      {Object.entries(options).map(([value, label]) => (
        <a
          key={value}
          className="chip"
          href={`${pathname}?show=${value}`}
          aria-current={value === selected || undefined}>
          {label}
        </a>
      ))}
    </nav>
  );
};
