import { PALETTES } from '@/theme/palettes';

/** The controls keep the night palette, whichever theme the app shows. */
export const COLORS = PALETTES.night;

export const HARDWARE_COLORS = { bezel: '#02060B', rim: '#3A536B', display: '#060D16' } as const;
