import type React from 'react';
import { useFrame } from '../../kit/frame';

interface FiltersProps {
  /** Each filter's words, by the value of `show` that picks it. */
  options: Record<string, string>;
  chosen: string;
}

export const Filters: React.FC<FiltersProps> = ({ options, chosen }) => {
  const [here] = useFrame().path.split('?');
  return (
    <nav className="cluster" aria-label="Show">
      {Object.entries(options).map(([value, words]) => (
        <a
          key={value}
          className="chip"
          href={`${here}?show=${value}`}
          aria-current={value === chosen || undefined}>
          {words}
        </a>
      ))}
    </nav>
  );
};
