import type { Size } from '@/hooks/use-measured-size';

/** Sizes as multiples of the primary figure's font size. `width` and `height` hold all three figures. */
const PORTRAIT_RATIOS = { width: 2.15, height: 3.5, secondary: 0.75, sign: 1, gap: 0.16 };
const LANDSCAPE_RATIOS = { width: 3.25, height: 1.45, secondary: 0.5, sign: 0.68, gap: 0.05 };

/** The primary font size at which labels have their normal size. */
const LABEL_REFERENCE_FONT_SIZE = 110;

interface HudLayout {
  isLandscape: boolean;
  primaryFontSize: number;
  secondaryFontSize: number;
  signSize: number;
  gap: number;
  textScale: number;
}

export function calculateHudLayout({ width, height }: Size): HudLayout {
  const isLandscape = width > height;
  const ratios = isLandscape ? LANDSCAPE_RATIOS : PORTRAIT_RATIOS;
  const primaryFontSize = Math.min(width / ratios.width, height / ratios.height);

  return {
    isLandscape,
    primaryFontSize,
    secondaryFontSize: primaryFontSize * ratios.secondary,
    signSize: primaryFontSize * ratios.sign,
    gap: primaryFontSize * ratios.gap,
    textScale: Math.max(1, primaryFontSize / LABEL_REFERENCE_FONT_SIZE),
  };
}
