import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';

interface IconProps {
  of: IconDefinition;
}

export const Icon: React.FC<IconProps> = ({ of }) => {
  const [width, height, , , path] = of.icon;
  return (
    <svg className="icon" viewBox={`0 0 ${width} ${height}`} aria-hidden>
      <path d={String(path)} />
    </svg>
  );
};

export const IconDisc: React.FC<IconProps> = ({ of }) => (
  <span className="picture round kind">
    <Icon of={of} />
  </span>
);
