import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import { isWithinAngle, measureDisplacement } from '../geometry/planar';
import type { Fix } from './fix';
import { isGap } from './gps-gap';
import { isAboveEntrySpeed } from './motion';

const { defaultAccuracyM, positionToleranceM, maxSpeedMps, maxAccelerationMps2, maxTurnDeg } =
  ENGINE_CONFIG.fix;

/** Returns the distance between two fixes that position error alone can explain. */
export function calculateNoiseToleranceM(from: Fix, to: Fix): number {
  return (
    positionToleranceM + (from.accuracyM ?? defaultAccuracyM) + (to.accuracyM ?? defaultAccuracyM)
  );
}

/** Returns the longest distance that any vehicle can cover between two fixes. */
export function calculateMaxTravelM(from: Fix, to: Fix): number {
  const durationS = calculateDurationS(from.timeMs, to.timeMs);
  return maxSpeedMps * durationS + calculateNoiseToleranceM(from, to);
}

/** True when `to` is later than `from` and within reach of it, whatever the reported speeds. */
export function isPossibleStep(from: Fix, to: Fix): boolean {
  return (
    to.timeMs > from.timeMs &&
    measureDisplacement(from, to).distanceM <= calculateMaxTravelM(from, to)
  );
}

/** True when the step is possible and also agrees with the vehicle's speed and heading. */
export function isPlausibleStep(from: Fix, to: Fix): boolean {
  if (!isPossibleStep(from, to)) return false;
  if (from.speedMps === null || isGap(from.timeMs, to.timeMs)) return true;

  const { distanceM, bearingDeg } = measureDisplacement(from, to);
  const durationS = calculateDurationS(from.timeMs, to.timeMs);
  const toleranceM =
    calculateNoiseToleranceM(from, to) + (maxAccelerationMps2 * durationS * durationS) / 2;
  const endSpeedMps = to.speedMps ?? from.speedMps;
  const hasDirection = distanceM > toleranceM && isAboveEntrySpeed(from);
  return (
    distanceM >= Math.min(from.speedMps, endSpeedMps) * durationS - toleranceM &&
    distanceM <= Math.max(from.speedMps, endSpeedMps) * durationS + toleranceM &&
    (!hasDirection || isWithinAngle(from.headingDeg, bearingDeg, maxTurnDeg))
  );
}
