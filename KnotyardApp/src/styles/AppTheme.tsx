import React from 'react';
import { ThemeProvider } from 'react-native-paper';
import { palettes } from '@knotyard/contract/tokens';
import { paperThemes } from './libraryThemes';
import { PaletteContext, useScheme } from './theme';

export const AppTheme: React.FC<React.PropsWithChildren> = ({ children }) => {
  const scheme = useScheme();
  return (
    <PaletteContext value={palettes[scheme]}>
      <ThemeProvider theme={paperThemes[scheme]}>{children}</ThemeProvider>
    </PaletteContext>
  );
};
