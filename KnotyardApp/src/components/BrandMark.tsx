import React from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { mark } from '@knotyard/contract/mark';
import { brand } from '@knotyard/contract/tokens';
import { useNativeViews } from './nativeViews';

interface BrandMarkProps {
  size: number;
}

/** Knotyard's mark on its gradient tile. It is decorative and has no label. */
export const BrandMark: React.FC<BrandMarkProps> = ({ size }) => {
  const { Gradient } = useNativeViews();
  return (
    <View aria-hidden>
      <Gradient
        colors={brand.accentGradient}
        angle={brand.gradientAngle}
        style={{ width: size, height: size, borderRadius: size / 4 }}>
        <Svg width={size} height={size} viewBox={mark.viewBox}>
          <Path d={mark.path} fill={brand.ink} />
        </Svg>
      </Gradient>
    </View>
  );
};
