import { createContext, use } from 'react';
import { LIGHT_PALETTE, type Palette } from './colors';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
