import type { Size } from '@/hooks/use-measured-size';
import { MIN_TOUCH_SIZE, SPACING, THREE_DIGIT_WIDTH_EM } from '@/theme/tokens';

/** The arc's height as a fraction of its diameter. */
export const ARC_HEIGHT_RATIO = 0.78;

const ARC_WIDTH_RATIO = 0.9;
const FONT_TO_DIAMETER_RATIO = 0.36;
const MIN_ARC_DIAMETER = 215;
const MIN_FONT_SIZE = 44;
const FULL_FONT_SIZE = 116;

/** The arc is dropped when it would shrink the figure below this fraction of its size. */
const MIN_ARC_FONT_RATIO = 0.86;

/** The status line and the card's padding. */
const STATUS_HEIGHT = 60;

/** The label above the figure and the unit below it. */
const CAPTIONS_HEIGHT = 26;

/** Below this width the label does not fit between the two corner buttons. */
const NARROW_CARD_WIDTH = 260;

interface GaugeLayout {
  /** `null` when the card is too small for the arc: the figure then takes its space. */
  arcDiameter: number | null;
  fontSize: number;
  paddingTop: number;
}

export function calculateGaugeLayout({ width, height }: Size, textScale: number): GaugeLayout {
  const isBelowButtons = width < NARROW_CARD_WIDTH;
  const paddingTop = isBelowButtons ? MIN_TOUCH_SIZE : 0;
  const availableHeight = height - paddingTop - STATUS_HEIGHT * textScale;

  const sideMargin = SPACING.medium + (isBelowButtons ? 0 : MIN_TOUCH_SIZE);
  const plainFontSize = Math.min(
    (width - 2 * sideMargin) / THREE_DIGIT_WIDTH_EM,
    availableHeight - CAPTIONS_HEIGHT,
  );

  const arcDiameter = Math.min(width * ARC_WIDTH_RATIO, availableHeight / ARC_HEIGHT_RATIO);
  const arcFontSize = arcDiameter * FONT_TO_DIAMETER_RATIO;
  const hasArc =
    arcDiameter >= MIN_ARC_DIAMETER &&
    arcFontSize >= MIN_ARC_FONT_RATIO * Math.min(plainFontSize, FULL_FONT_SIZE);

  return hasArc
    ? { arcDiameter, fontSize: arcFontSize, paddingTop }
    : { arcDiameter: null, fontSize: Math.max(MIN_FONT_SIZE, plainFontSize), paddingTop };
}
