import { ENGINE_CONFIG } from '../config';
import type { GpsStatus } from '../engine/snapshot.types';
import { calculateDurationS, MS_PER_S } from '../figures/units';
import type { Fix } from './fix';
import { getTravelSpeedMps } from './motion';

const { thresholdS, maxExtrapolationS } = ENGINE_CONFIG.gap;

export function isGap(fromMs: number, toMs: number): boolean {
  return calculateDurationS(fromMs, toMs) > thresholdS;
}

/** Returns `timeMs`, or the earlier time at which the figures freeze. */
export function limitExtrapolationTimeMs(lastFix: Fix, timeMs: number): number {
  return Math.min(timeMs, lastFix.timeMs + maxExtrapolationS * MS_PER_S);
}

/** Returns the distance covered from `lastFix` until `timeMs`, at the speed of that fix. */
export function extrapolateDistanceM(lastFix: Fix, timeMs: number): number {
  const durationS = calculateDurationS(lastFix.timeMs, limitExtrapolationTimeMs(lastFix, timeMs));
  return getTravelSpeedMps(lastFix) * durationS;
}

/** Returns when the vehicle is `distanceM` past `fix`. At a standstill that is `Infinity`. */
export function extrapolateArrivalTimeMs(fix: Fix, distanceM: number): number {
  const speedMps = getTravelSpeedMps(fix);
  return speedMps > 0 ? fix.timeMs + (distanceM / speedMps) * MS_PER_S : Infinity;
}

export function getGpsStatus(lastFix: Fix | undefined, timeMs: number): GpsStatus {
  if (!lastFix) return 'waiting';
  if (calculateDurationS(lastFix.timeMs, timeMs) > maxExtrapolationS) return 'lost';
  return isGap(lastFix.timeMs, timeMs) ? 'estimated' : 'good';
}
