import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, PALETTES, type Scheme } from './palettes';

export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** A hook for styles that follow the theme. Each theme's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}
