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
}

export const Shimmer: React.FC<ShimmerProps> = ({
  width = '100%',
  height = 12,
}) => {
  const { Gradient } = useNativeViews();
  const { well, hairline } = usePalette();
  return (
    <ShimmerPlaceholder
      // Its types ask for a class, but it renders any component.
      LinearGradient={Gradient as React.ComponentClass<GradientProps>}
      shimmerColors={[well, hairline, well]}
      stopAutoRun={useReducedMotion()}
      isInteraction={false}
      width={SWEEP}
      height={height}
      style={{ width, borderRadius: radius.button }}
    />
  );
};
