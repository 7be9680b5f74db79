import { ENGINE_CONFIG } from '../config';
import { calculateDurationS } from '../figures/units';
import {
  calculateDeviationDeg,
  isWithinAngle,
  measureDisplacement,
  RADIANS_PER_DEGREE,
  type Displacement,
} from '../geometry/planar';
import { measureDeadReckoningOffsetM } from './dead-reckoning';
import type { Fix } from './fix';
import { isGap } from './gps-gap';
import { isAboveEntrySpeed } from './motion';

const { defaultAccuracyM, positionToleranceM, maxAccelerationMps2 } = ENGINE_CONFIG.fix;
const { maxSpeedMps, cruiseSpeedMps, speedMarginMps, maxExpectedSpeedRatio } = ENGINE_CONFIG.fix;

/** Returns the distance between two fixes that position error alone can explain. */
export function calculateNoiseToleranceM(from: Fix, to: Fix): number {
  return (
    positionToleranceM + (from.accuracyM ?? defaultAccuracyM) + (to.accuracyM ?? defaultAccuracyM)
  );
}

/** Returns the longest distance that the vehicle can have covered between two fixes. */
export function calculateMaxTravelM(from: Fix, to: Fix): number {
  const durationS = calculateDurationS(from.timeMs, to.timeMs);
  const speedMps = Math.max(from.speedMps ?? maxSpeedMps, to.speedMps ?? 0, cruiseSpeedMps);
  return (
    Math.min(speedMps + speedMarginMps, maxSpeedMps) * durationS +
    calculateNoiseToleranceM(from, to)
  );
}

/** True when `to` is later than `from` and within reach of it. */
export function isPossibleStep(from: Fix, to: Fix): boolean {
  return (
    to.timeMs > from.timeMs &&
    measureDisplacement(from, to).distanceM <= calculateMaxTravelM(from, to)
  );
}

/** True when the mean speed between two fixes is well above the speeds of both. */
export function isFartherThanExpected(from: Fix, to: Fix): boolean {
  const speedMps = Math.max(from.speedMps ?? maxSpeedMps, to.speedMps ?? 0) * maxExpectedSpeedRatio;
  const expectedM = speedMps * calculateDurationS(from.timeMs, to.timeMs);
  return measureDisplacement(from, to).distanceM > expectedM + calculateNoiseToleranceM(from, to);
}

/** True when the step is possible, has no gap, and agrees with the vehicle's speed and heading. */
export function isPlausibleStep(from: Fix, to: Fix): boolean {
  if (!isPossibleStep(from, to) || isGap(from.timeMs, to.timeMs)) return false;
  if (from.speedMps === null) return true;

  const step = measureDisplacement(from, to);
  const durationS = calculateDurationS(from.timeMs, to.timeMs);
  const toleranceM = calculateStepToleranceM(from, to);
  const endSpeedMps = to.speedMps ?? from.speedMps;
  return (
    step.distanceM >= Math.min(from.speedMps, endSpeedMps) * durationS - toleranceM &&
    step.distanceM <= Math.max(from.speedMps, endSpeedMps) * durationS + toleranceM &&
    isAlongHeadings(from, to, step, toleranceM)
  );
}

/** True when `to` is close enough to its dead-reckoned position to be real, although implausible. */
export function isMarginalStep(from: Fix, to: Fix): boolean {
  const offsetM = measureDeadReckoningOffsetM(from, to);
  return offsetM <= calculateStepToleranceM(from, to) * ENGINE_CONFIG.fix.marginalToleranceFactor;
}

function calculateStepToleranceM(from: Fix, to: Fix): number {
  const durationS = calculateDurationS(from.timeMs, to.timeMs);
  // With both speeds known, only an acceleration that is then reversed is unaccounted for.
  const accelerationM = (maxAccelerationMps2 * durationS ** 2) / (to.speedMps === null ? 2 : 4);
  return calculateNoiseToleranceM(from, to) + accelerationM;
}

/** True when the bearing of `step` lies between the two headings, to within `toleranceM`. */
function isAlongHeadings(from: Fix, to: Fix, step: Displacement, toleranceM: number): boolean {
  if (from.headingDeg === null || step.distanceM <= toleranceM || !isAboveEntrySpeed(from))
    return true;

  const halfTurnDeg = calculateDeviationDeg(to.headingDeg, from.headingDeg) / 2;
  const toleranceDeg = Math.asin(toleranceM / step.distanceM) / RADIANS_PER_DEGREE;
  return isWithinAngle(
    from.headingDeg + halfTurnDeg,
    step.bearingDeg,
    Math.abs(halfTurnDeg) + toleranceDeg,
  );
}
