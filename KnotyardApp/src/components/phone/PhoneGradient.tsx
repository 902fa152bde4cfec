import React from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../nativeViews';

/**
 * LinearGradient runs through the interop layer, which on iOS sizes it to the
 * content box and re-parents its children. A View holds `style` and `children`.
 */
export const PhoneGradient: React.FC<GradientProps> = ({
  colors,
  angle = 90,
  style,
  children,
}) => (
  <View style={[styles.clip, style]}>
    <LinearGradient
      useAngle
      angle={angle}
      colors={[...colors]}
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
