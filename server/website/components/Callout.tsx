import {
  faCircleCheck,
  faCircleExclamation,
  faCircleInfo,
} from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { Icon } from './Icon';

const ICONS = {
  note: faCircleInfo,
  good: faCircleCheck,
  bad: faCircleExclamation,
};

interface CalloutProps {
  tone?: keyof typeof ICONS;
  children: React.ReactNode;
}

export const Callout: React.FC<CalloutProps> = ({
  tone = 'note',
  children,
}) => (
  <div className={`callout ${tone}`}>
    <Icon of={ICONS[tone]} />
    <p>{children}</p>
  </div>
);
