import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { type Palette, palettes } from '@knotyard/contract/tokens';
import { fontFamilies } from './theme';

const forPaper = (base: MD3Theme, colors: Palette): MD3Theme => ({
  ...base,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies[400], letterSpacing: 0 },
  }),
  colors: {
    ...base.colors,
    primary: colors.ink,
    onPrimary: colors.onInk,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.well,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: colors.falling,
  },
});

const forNavigation = (colors: Palette): Theme => ({
  dark: colors === palettes.dark,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.ink,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.hairline,
  },
  fonts: {
    regular: { fontFamily: fontFamilies[400], fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies[500], fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies[600], fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies[700], fontWeight: 'normal' },
  },
});

export const paperThemes = {
  light: forPaper(MD3LightTheme, palettes.light),
  dark: forPaper(MD3DarkTheme, palettes.dark),
};

export const navigationThemes = {
  light: forNavigation(palettes.light),
  dark: forNavigation(palettes.dark),
};
