import type React from 'react';
import { useFrame } from '../kit/frame';

interface TabsProps {
  label: string;
  /** Each tab's path, by its name. */
  tabs: Record<string, string>;
}

export const Tabs: React.FC<TabsProps> = ({ label, tabs }) => {
  const [here] = useFrame().path.split('?');
  return (
    <nav className="tabs" aria-label={label}>
      {Object.entries(tabs).map(([name, href]) => (
        <a
          key={href}
          href={href}
          aria-current={href === here ? 'page' : undefined}>
          {name}
        </a>
      ))}
    </nav>
  );
};
