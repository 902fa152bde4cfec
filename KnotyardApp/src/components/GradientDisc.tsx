import React from 'react';
import { StyleSheet } from 'react-native';
import { brand } from '@knotyard/contract/tokens';
import { Icon, type IconName } from './Icon';
import { useNativeViews } from './nativeViews';

interface GradientDiscProps {
  icon: IconName;
  size?: number;
}

export const GradientDisc: React.FC<GradientDiscProps> = ({
  icon,
  size = 44,
}) => {
  const { Gradient } = useNativeViews();
  return (
    <Gradient
      colors={brand.accentGradient}
      angle={brand.gradientAngle}
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2 },
      ]}>
      <Icon name={icon} size={size * 0.42} color={brand.ink} />
    </Gradient>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
