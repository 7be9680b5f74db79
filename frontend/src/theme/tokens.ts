import type { TextStyle } from 'react-native';

export const SPACING = { extraSmall: 4, small: 8, medium: 12, gutter: 16, large: 24 } as const;

export const RADII = { input: 12, button: 14, card: 20, sheet: 26, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_CONTENT_WIDTH = 640;

export const TYPOGRAPHY = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.8 },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.5 },
  subheading: { fontSize: 18, lineHeight: 23, fontWeight: '700', letterSpacing: -0.2 },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  strong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  unit: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The width of a three-digit figure, as a multiple of its font size. */
export const THREE_DIGIT_WIDTH_EM = 2.1;
