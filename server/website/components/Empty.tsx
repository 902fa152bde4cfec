import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { Icon } from './Icon';

interface EmptyProps {
  icon: IconDefinition;
  title: string;
  detail?: React.ReactNode;
  /** The next step. */
  children?: React.ReactNode;
}

export const Empty: React.FC<EmptyProps> = ({
  icon,
  title,
  detail,
  children,
}) => (
  <div className="card empty">
    <span className="disc">
      <Icon of={icon} />
    </span>
    <strong>{title}</strong>
    {detail && <p className="muted">{detail}</p>}
    {children}
  </div>
);
