import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from 'theme/colors';

export const PaletteContext = createContext(LIGHT_PALETTE);

export const usePalette = (): Palette => use(PaletteContext);

/** Builds a style sheet for each palette, and returns a hook that picks the current one. */
export const defineStyles = <T extends StyleSheet.NamedStyles<T>>(
  describeStyles: (palette: Palette) => T,
): (() => T) => {
  const lightStyles = StyleSheet.create(describeStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(describeStyles(DARK_PALETTE));
  return function useStyles() {
    return usePalette() === DARK_PALETTE ? darkStyles : lightStyles;
  };
};
