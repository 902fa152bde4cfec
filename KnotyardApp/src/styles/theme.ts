import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, useColorScheme } from 'react-native';
import { type Palette, palettes, typeScale } from '@knotyard/contract/tokens';

export type Tone = keyof Palette;
export type TextVariant = keyof typeof typeScale;

// Android takes a weight from the font's file name, never from `fontWeight`.
export const fontFamilies = {
  400: 'Commissioner-Regular',
  500: 'Commissioner-Medium',
  600: 'Commissioner-SemiBold',
  700: 'Commissioner-Bold',
} as const;

export const typeStyle = (variant: TextVariant): TextStyle => {
  const { size, line, weight } = typeScale[variant];
  return { fontFamily: fontFamilies[weight], fontSize: size, lineHeight: line };
};

export const useScheme = (): keyof typeof palettes =>
  useColorScheme() === 'dark' ? 'dark' : 'light';

export const PaletteContext = createContext(palettes.light);

export const usePalette = (): Palette => useContext(PaletteContext);

/** `StyleSheet.create` for styles that follow the palette. Returns a hook. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Palette) => Styles,
): (() => Styles) => {
  const sheets = new Map<Palette, Styles>();
  const useStyles = (): Styles => {
    const colors = usePalette();
    const sheet = sheets.get(colors) ?? StyleSheet.create(define(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return useStyles;
};
