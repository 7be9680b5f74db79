import { ENGINE_CONFIG } from '../config';
import type { Average, SpeedStatus } from '../engine/snapshot.types';
import { convertMpsToKmh } from './units';

export const DEFAULT_MARGIN_KMH = 3;

/** Returns `null` for an average that no vehicle reaches. */
export function calculateAverage(
  distanceM: number,
  elapsedS: number,
  limitKmh: number,
  marginKmh: number,
): Average | null {
  const exactKmh = convertMpsToKmh(distanceM / elapsedS);
  if (exactKmh < 0 || exactKmh > ENGINE_CONFIG.display.maxAverageKmh) return null;
  const displayedKmh = Math.round(exactKmh);
  return { exactKmh, displayedKmh, status: classifySpeed(displayedKmh, limitKmh, marginKmh) };
}

function classifySpeed(speedKmh: number, limitKmh: number, marginKmh: number): SpeedStatus {
  if (speedKmh > limitKmh) return 'red';
  return speedKmh > limitKmh - marginKmh ? 'amber' : 'green';
}
