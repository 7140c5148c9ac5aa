import { createContext, use, useMemo } from 'react';

import { palettes, type ColorScheme, type Palette } from './palettes';

/** Provides the colour scheme. Camera screens and the poster nest one with the value `dark`. */
export const ThemeContext = createContext<ColorScheme>('dark');

export function usePalette(): Palette {
  return palettes[use(ThemeContext)];
}

/** Returns the result of `createStyles` for the current palette. */
export function useStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
