import { createContext, useContext } from 'react';
import { PALETTES, type Colors, type PaletteName } from './colors';

export const PaletteContext = createContext<PaletteName>('dim');

export function usePaletteName(): PaletteName {
  return useContext(PaletteContext);
}

export function useColors(): Colors {
  return PALETTES[usePaletteName()];
}

/** Builds a style sheet once per palette and returns a hook that selects the current one. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByPalette = { dim: createStyles(PALETTES.dim), bright: createStyles(PALETTES.bright) };
  return function useStyles(): Styles {
    return stylesByPalette[usePaletteName()];
  };
}
