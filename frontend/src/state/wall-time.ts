import type { ClockService } from '@/services/app-services';

export function getIsoTime(clock: ClockService): string {
  return new Date(clock.getWallTimeMs()).toISOString();
}

/**
 * Returns whether `isoTime` is less than `periodMs` ago. A time in the future is not, so a clock
 * that was set back cannot extend the period.
 */
export function isWithinPeriod(
  clock: ClockService,
  isoTime: string | null,
  periodMs: number,
): boolean {
  if (isoTime === null) return false;
  const elapsedMs = clock.getWallTimeMs() - Date.parse(isoTime);
  return elapsedMs >= 0 && elapsedMs < periodMs;
}
