import { createContext, use } from 'react';
import { PALETTES, type Palette, type ThemeMode } from './palettes';

export const ThemeModeContext = createContext<ThemeMode>('night');

export function usePalette(): Palette {
  return PALETTES[use(ThemeModeContext)];
}
