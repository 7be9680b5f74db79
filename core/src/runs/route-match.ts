import { ENGINE_CONFIG } from '../config';
import type { Fix } from '../fixes/fix';
import { isGap } from '../fixes/gps-gap';
import { isAboveEntrySpeed } from '../fixes/motion';
import { calculateCurveAllowanceM, measureGantryOffset, type Gantry } from '../geometry/gantry';
import { isWithinAngle, measureDisplacement } from '../geometry/planar';
import type { Projection } from '../geometry/projection';
import type { SectionGeometry } from '../geometry/section-geometry';

const { radiusM, toleranceM } = ENGINE_CONFIG.gantry;
const { maxEntryAngleDeg, oppositeAngleDeg, offRouteDistanceM } = ENGINE_CONFIG.run;

/** True when the vehicle was observed passing `start` at an angle, as on a bridge above it. */
export function isCrossingRoad(start: Gantry, previousFix: Fix, fix: Fix): boolean {
  return (
    isAboveEntrySpeed(fix) &&
    !isGap(previousFix.timeMs, fix.timeMs) &&
    !isWithinAngle(previousFix.headingDeg, start.headingDeg, maxEntryAngleDeg) &&
    // A road that turns into the path after the gantry did not lead through it.
    (!isWithinAngle(fix.headingDeg, start.headingDeg, maxEntryAngleDeg) ||
      measureGantryOffset(start, previousFix).alongM > 0)
  );
}

/** A slow vehicle is on the route in any direction, as it is in a service area. */
export function isOnRoute(projection: Projection, fix: Fix): boolean {
  return (
    projection.distanceFromPathM <= offRouteDistanceM &&
    (!isAboveEntrySpeed(fix) ||
      isWithinAngle(fix.headingDeg, projection.bearingDeg, oppositeAngleDeg))
  );
}

/** True when the fix has an entry's speed, within `maxDistanceM` and `maxAngleDeg` of the path. */
export function isDrivingAlongPath(
  projection: Projection,
  fix: Fix,
  maxDistanceM: number,
  maxAngleDeg: number,
): boolean {
  return (
    projection.distanceFromPathM <= maxDistanceM &&
    isAboveEntrySpeed(fix) &&
    fix.headingDeg !== null &&
    isWithinAngle(fix.headingDeg, projection.bearingDeg, maxAngleDeg)
  );
}

/** True when the fix is beyond the end gantry, on a road that can have led through it. */
export function hasPassedEnd(
  geometry: SectionGeometry,
  projection: Projection,
  previousFix: Fix,
  fix: Fix,
): boolean {
  if (projection.offsetM < geometry.pathLengthM - toleranceM) return false;
  const { alongM, lateralM } = measureGantryOffset(geometry.end, fix);
  // A vehicle that misses the gantry's radius but stays in line with the path is not on a ramp.
  const corridorM = alongM >= ENGINE_CONFIG.gap.overrunM ? offRouteDistanceM : radiusM;
  const unobservedM = Math.min(alongM, measureDisplacement(previousFix, fix).distanceM);
  return lateralM <= corridorM + calculateCurveAllowanceM(unobservedM);
}
