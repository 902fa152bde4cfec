import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { Icon } from './Icon';

interface TagProps {
  tone?: 'plain' | 'good' | 'bad' | 'note' | 'kind';
  icon?: IconDefinition;
  children: React.ReactNode;
}

export const Tag: React.FC<TagProps> = ({ tone = 'plain', icon, children }) => (
  <span className={`tag ${tone}`}>
    {icon && <Icon of={icon} />}
    {children}
  </span>
);
