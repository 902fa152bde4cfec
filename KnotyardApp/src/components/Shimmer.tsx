import React from 'react';
import type { DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import { radius } from '@knotyard/contract/tokens';
import { usePalette } from '../styles/theme';
import { type GradientProps, useNativeViews } from './nativeViews';

// How far the highlight travels: the widest that a placeholder gets.
const SWEEP = 400;

interface ShimmerProps {
  width?: DimensionValue;
  height?: number;
  /** `card` stands out on a tinted background, where `well` does not. */
  tone?: 'well' | 'card';
}

export const Shimmer: React.FC<ShimmerProps> = ({
  width = '100%',
  height = 12,
  tone = 'well',
}) => {
  const { Gradient } = useNativeViews();
  const colors = usePalette();
  return (
    <ShimmerPlaceholder
      // Its types ask for a class, but it renders any component.
      LinearGradient={Gradient as React.ComponentClass<GradientProps>}
      shimmerColors={[colors[tone], colors.hairline, colors[tone]]}
      stopAutoRun={useReducedMotion()}
      isInteraction={false}
      width={SWEEP}
      height={height}
      style={{ width, borderRadius: radius.button }}
    />
  );
};
