import type { Average, SpeedStatus } from '../engine/snapshot.types';
import { convertMpsToKmh } from './units';

export const DEFAULT_MARGIN_KMH = 3;

export function calculateAverage(
  distanceM: number,
  elapsedS: number,
  limitKmh: number,
  marginKmh: number,
): Average {
  const exactKmh = convertMpsToKmh(distanceM / elapsedS);
  const displayedKmh = Math.round(exactKmh);
  return { exactKmh, displayedKmh, status: classifySpeed(displayedKmh, limitKmh, marginKmh) };
}

function classifySpeed(speedKmh: number, limitKmh: number, marginKmh: number): SpeedStatus {
  if (speedKmh > limitKmh) return 'red';
  return speedKmh > limitKmh - marginKmh ? 'amber' : 'green';
}
