import { DefaultTheme, type Theme } from '@react-navigation/native';
// Importing MD3LightTheme or MD3DarkTheme would bundle the whole of Paper.
import {
  configureFonts,
  DefaultTheme as paperDefaults,
  type MD3Theme,
} from 'react-native-paper';
import { type Palette, palettes } from '@knotyard/contract/tokens';
import { fontFamilies } from './theme';

const forPaper = (colors: Palette): MD3Theme => ({
  ...paperDefaults,
  dark: colors === palettes.dark,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies[400], letterSpacing: 0 },
  }),
  colors: {
    ...paperDefaults.colors,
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
  light: forPaper(palettes.light),
  dark: forPaper(palettes.dark),
};

export const navigationThemes = {
  light: forNavigation(palettes.light),
  dark: forNavigation(palettes.dark),
};
