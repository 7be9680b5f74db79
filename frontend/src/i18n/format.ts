import type { Language } from './language';

/** Shown in place of a figure that is not known. */
export const NO_FIGURE = '—';

export interface Formatter {
  /** Kilometres with one decimal and no unit: "6.4" or "6,4". */
  formatKm: (distanceM: number) => string;
  /** The same with its unit. */
  formatDistance: (distanceM: number) => string;
  formatCoordinate: (degrees: number) => string;
  formatDate: (isoDate: string) => string;
  formatTime: (isoDate: string) => string;
}

function createFormatter(locale: string): Formatter {
  const createDecimalFormat = (digitCount: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  const kmFormat = createDecimalFormat(1);
  const coordinateFormat = createDecimalFormat(4);
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });

  return {
    formatKm: (distanceM) => kmFormat.format(distanceM / 1000),
    formatDistance: (distanceM) => `${kmFormat.format(distanceM / 1000)}\u00a0km`,
    formatCoordinate: (degrees) => `${coordinateFormat.format(degrees)}°`,
    formatDate: (isoDate) => dateFormat.format(new Date(isoDate)),
    formatTime: (isoDate) => timeFormat.format(new Date(isoDate)),
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en-GB'),
  it: createFormatter('it-IT'),
};

/** Returns "m:ss", or "h:mm:ss" from one hour. */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.floor(durationS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
