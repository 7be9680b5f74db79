import { ENGINE_CONFIG } from '../config';
import { calculateDurationS, MS_PER_S } from '../figures/units';
import { measureDisplacement } from '../geometry/planar';
import type { Fix } from './fix';
import { extrapolateArrivalTimeMs, isGap } from './gps-gap';
import { getTravelSpeedMps, isAboveEntrySpeed } from './motion';
import { calculateNoiseToleranceM } from './plausibility';

const { maxClockLeadS, maxDeliveryDelayS } = ENGINE_CONFIG.fix;

/** True for a duplicated or out-of-order fix, as opposed to one from a clock that was set back. */
export function isLateDelivery(lastFix: Fix, fix: Fix): boolean {
  const delayS = calculateDurationS(fix.timeMs, lastFix.timeMs);
  if (delayS < 0 || delayS > maxDeliveryDelayS) return false;
  // A moving vehicle was somewhere else that long ago.
  return delayS <= maxClockLeadS || !isAboveEntrySpeed(fix) || !isAdjacent(lastFix, fix);
}

/** True when neither the ticks, which reached `timeMs`, nor the distance explain the timestamp. */
export function isAheadOfClock(lastFix: Fix, fix: Fix, timeMs: number): boolean {
  return (
    calculateDurationS(timeMs, fix.timeMs) > maxClockLeadS &&
    !isGap(lastFix.timeMs, timeMs) &&
    isAdjacent(lastFix, fix)
  );
}

/** Returns how far the receiver's clock jumped between `lastFix` and `fix`, or 0 if it did not. */
export function measureClockJumpMs(lastFix: Fix, fix: Fix, timeMs: number): number {
  const isBehindClock = fix.timeMs <= lastFix.timeMs;
  if (!isAboveEntrySpeed(lastFix)) {
    // At a standstill, a later timestamp can be a real stop during which the app was suspended.
    return isBehindClock ? fix.timeMs - (lastFix.timeMs + MS_PER_S) : 0;
  }
  if (!isBehindClock && !isAheadOfClock(lastFix, fix, timeMs)) return 0;
  const { distanceM } = measureDisplacement(lastFix, fix);
  return Math.round(fix.timeMs - extrapolateArrivalTimeMs(lastFix, distanceM));
}

/** True when the two positions are close enough for consecutive fixes with no gap. */
function isAdjacent(lastFix: Fix, fix: Fix): boolean {
  const maxDistanceM =
    getTravelSpeedMps(lastFix) * ENGINE_CONFIG.gap.thresholdS +
    calculateNoiseToleranceM(lastFix, fix);
  return measureDisplacement(lastFix, fix).distanceM <= maxDistanceM;
}
