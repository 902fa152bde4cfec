import React from 'react';
import { StyleSheet, View } from 'react-native';
import { brand, palettes, radius, space } from '@knotyard/contract/tokens';
import { PaletteContext } from '../styles/theme';
import { useNativeViews } from './nativeViews';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

// The gradient is light in both themes, so all that stands on it is ink.
const ON_GRADIENT = { ...palettes.light, muted: brand.ink, well: brand.glass };

/** `ScreenHeader` on the pastel gradient. */
export const Masthead: React.FC<ScreenHeaderProps> = props => {
  const { Gradient } = useNativeViews();
  return (
    <View style={styles.masthead}>
      <Gradient
        colors={brand.headerGradient}
        angle={brand.gradientAngle}
        style={StyleSheet.absoluteFill}
      />
      <PaletteContext value={ON_GRADIENT}>
        <ScreenHeader {...props} />
      </PaletteContext>
    </View>
  );
};

const styles = StyleSheet.create({
  masthead: {
    paddingBottom: space.sm,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
});
