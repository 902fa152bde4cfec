import React from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../nativeViews';

export const PhoneGradient: React.FC<GradientProps> = ({
  colors,
  angle = 90,
  style,
  children,
}) => (
  <LinearGradient useAngle angle={angle} colors={[...colors]} style={style}>
    {children}
  </LinearGradient>
);
