import React from 'react';
import FontAwesome from 'react-native-vector-icons/FontAwesome6';
import type glyphs from 'react-native-vector-icons/glyphmaps/FontAwesome6Free.json';
import { type Tone, usePalette } from '../styles/theme';

export type IconName = keyof typeof glyphs;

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
    <FontAwesome
      solid
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
};
