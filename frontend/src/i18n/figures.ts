import { formatDuration, NO_FIGURE } from './format';
import type { I18n } from './use-i18n';

/** A labelled value, as it is shown and as a screen reader says it. */
export interface Figure {
  label: string;
  value: string;
  unit: string | null;
  accessibilityLabel: string;
  /** Shown in red. */
  isOverLimit?: boolean;
}

export function createSpeedFigure(
  label: string,
  speedKmh: number | null,
  { messages }: I18n,
): Figure {
  return {
    label,
    value: speedKmh === null ? NO_FIGURE : String(speedKmh),
    unit: messages.common.kmh,
    accessibilityLabel: `${label}, ${messages.common.formatSpokenSpeed(speedKmh)}`,
  };
}

export function createDistanceFigure(
  label: string,
  distanceM: number,
  { messages, formatter }: I18n,
): Figure {
  const value = formatter.formatKm(distanceM);
  return {
    label,
    value,
    unit: messages.common.km,
    accessibilityLabel: `${label}, ${messages.common.formatSpokenDistance(value)}`,
  };
}

export function createDurationFigure(label: string, durationS: number, { messages }: I18n): Figure {
  const description = messages.common.formatSpokenDuration(
    Math.floor(durationS / 60),
    Math.floor(durationS % 60),
  );
  return {
    label,
    value: formatDuration(durationS),
    unit: null,
    accessibilityLabel: `${label}, ${description}`,
  };
}
