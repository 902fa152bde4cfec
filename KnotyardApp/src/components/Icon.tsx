import React from 'react';
import {
  FontAwesomeFreeSolid,
  type FontAwesomeFreeSolidIconName,
} from '@react-native-vector-icons/fontawesome-free-solid/static';
import { type Tone, usePalette } from '../styles/theme';

export type IconName = FontAwesomeFreeSolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** One of `brand`, for a ground that is the same in both themes. */
  color?: string;
}

/** Decorative: whatever holds it carries the accessible name. */
export const Icon: React.FC<IconProps> = ({
  name,
  size = 16,
  tone = 'ink',
  color,
}) => {
  const colors = usePalette();
  return (
    <FontAwesomeFreeSolid
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
};
