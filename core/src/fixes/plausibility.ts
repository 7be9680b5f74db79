import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import {
  calculateDeviationDeg,
  isWithinAngle,
  measureDisplacement,
  RADIANS_PER_DEGREE,
  type Displacement,
} from '../geometry/planar';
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

  const step = measureDisplacement(from, to);
  const durationS = calculateDurationS(from.timeMs, to.timeMs);
  const toleranceM =
    calculateNoiseToleranceM(from, to) + (maxAccelerationMps2 * durationS * durationS) / 2;
  const endSpeedMps = to.speedMps ?? from.speedMps;
  return (
    step.distanceM >= Math.min(from.speedMps, endSpeedMps) * durationS - toleranceM &&
    step.distanceM <= Math.max(from.speedMps, endSpeedMps) * durationS + toleranceM &&
    isAlongHeadings(from, to, step, toleranceM)
  );
}

/** True when the bearing of `step` lies between the two headings, to within `toleranceM`. */
function isAlongHeadings(from: Fix, to: Fix, step: Displacement, toleranceM: number): boolean {
  if (from.headingDeg === null || step.distanceM <= toleranceM || !isAboveEntrySpeed(from))
    return true;
  if (to.headingDeg === null) return isWithinAngle(from.headingDeg, step.bearingDeg, maxTurnDeg);

  const halfTurnDeg = calculateDeviationDeg(to.headingDeg, from.headingDeg) / 2;
  const toleranceDeg = Math.asin(toleranceM / step.distanceM) / RADIANS_PER_DEGREE;
  return isWithinAngle(
    from.headingDeg + halfTurnDeg,
    step.bearingDeg,
    Math.abs(halfTurnDeg) + toleranceDeg,
  );
}
