import { clampValue } from '@tratta/core';
import type { Size } from '@/hooks/use-measured-size';
import { SPACING } from '@/theme/tokens';

/** The sizes at which `scale` is 1. */
export const PORTRAIT_REFERENCE_SIZE = { width: 390, height: 700 };
const LANDSCAPE_REFERENCE_SIZE = { width: 690, height: 365 };

const MIN_SCALE = 0.7;
const MAX_SCALE = 1.6;
const COMPACT_SCALE = 0.88;
const DETAILS_WIDTH_RATIO = 0.52;
const MIN_DETAILS_WIDTH = 260;

export interface DriveLayout {
  isLandscape: boolean;
  /** True when secondary captions do not fit. */
  isCompact: boolean;
  /** Multiplies the size of figures. */
  scale: number;
  /** Multiplies the size of text, which grows on a tablet and never shrinks. */
  textScale: number;
  gap: number;
  cardPadding: number;
  /** The width of the column beside the gauge in landscape. */
  detailsWidth: number;
}

export function calculateDriveLayout({ width, height }: Size): DriveLayout {
  const isLandscape = width > height;
  const reference = isLandscape ? LANDSCAPE_REFERENCE_SIZE : PORTRAIT_REFERENCE_SIZE;
  const scale = clampValue(
    Math.min(width / reference.width, height / reference.height),
    MIN_SCALE,
    MAX_SCALE,
  );

  return {
    isLandscape,
    isCompact: scale < COMPACT_SCALE,
    scale,
    textScale: Math.max(1, scale * 0.9),
    gap: Math.max(SPACING.small, 10 * scale),
    cardPadding: 15 * scale,
    detailsWidth: Math.max(MIN_DETAILS_WIDTH, width * DETAILS_WIDTH_RATIO),
  };
}
