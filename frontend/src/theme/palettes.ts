import type { SpeedStatus } from '@tratta/core';

export type ThemeMode = 'day' | 'night';

export type Tone = SpeedStatus | 'neutral';

interface ToneColors {
  text: string;
  icon: string;
  arc: string;
  fill: string;
  border: string;
}

export interface Palette {
  page: string;
  card: string;
  inset: string;
  border: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  accent: string;
  star: string;
  switchTrack: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const PALETTES: Record<ThemeMode, Palette> = {
  day: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    inset: '#F1F5F9',
    border: '#E2E8F0',
    text: '#111827',
    secondaryText: '#526175',
    primary: '#2D6AF4',
    onPrimary: '#FFFFFF',
    accent: '#0072B5',
    star: '#C98500',
    switchTrack: '#8494A8',
    scrim: '#081320A6',
    tones: {
      neutral: {
        text: '#111827',
        icon: '#0072B5',
        arc: '#0072B5',
        fill: '#EDF5FF',
        border: '#BCD5F0',
      },
      green: {
        text: '#0B6130',
        icon: '#0B6130',
        arc: '#16A34A',
        fill: '#F0FDF4',
        border: '#A7DDB9',
      },
      amber: {
        text: '#A85400',
        icon: '#A85400',
        arc: '#F59E0B',
        fill: '#FFF6DD',
        border: '#F3D48C',
      },
      red: { text: '#B91C1C', icon: '#B91C1C', arc: '#DC2626', fill: '#FEF2F2', border: '#F2B0B0' },
    },
  },
  night: {
    page: '#081320',
    card: '#102334',
    inset: '#142A3D',
    border: '#294157',
    text: '#F3F7FC',
    secondaryText: '#9FB1C5',
    primary: '#2D6AF4',
    onPrimary: '#FFFFFF',
    accent: '#50C7EF',
    star: '#FFC247',
    switchTrack: '#59728A',
    scrim: '#000000B8',
    tones: {
      neutral: {
        text: '#F3F7FC',
        icon: '#50C7EF',
        arc: '#50C7EF',
        fill: '#0B2540',
        border: '#19466F',
      },
      green: {
        text: '#35D779',
        icon: '#35D779',
        arc: '#35D779',
        fill: '#0B2A24',
        border: '#24664F',
      },
      amber: {
        text: '#FFC247',
        icon: '#FFC247',
        arc: '#FFC247',
        fill: '#2E2614',
        border: '#6A5633',
      },
      red: { text: '#FF7A83', icon: '#FF7A83', arc: '#FF7A83', fill: '#36161E', border: '#724047' },
    },
  },
};

/** Road signs look the same by day and by night. */
export const SIGN_COLORS = {
  green: '#087A3E',
  red: '#D91E2A',
  white: '#FFFFFF',
  black: '#111111',
} as const;

export const HUD_COLORS = {
  background: '#000000',
  text: '#FFFFFF',
  track: '#2A2F36',
} as const;
