import { ENGINE_CONFIG } from '../config';
import type { Position } from '../fixes/fix';
import {
  calculateDeviationDeg,
  measureDisplacement,
  RADIANS_PER_DEGREE,
  type Pose,
} from './planar';

const { radiusM, minCurveRadiusM, minTunnelRadiusM, straightZoneM } = ENGINE_CONFIG.gantry;

/** An end of a section's path, with the path's direction there. */
export interface Gantry extends Position {
  headingDeg: number;
}

interface GantryOffset {
  /** Negative before the gantry, positive after it. */
  alongM: number;
  /** Unsigned distance from the line through the gantry in its direction. */
  lateralM: number;
}

export function measureGantryOffset(gantry: Gantry, position: Position): GantryOffset {
  const { distanceM, bearingDeg } = measureDisplacement(gantry, position);
  const angleRad = (bearingDeg - gantry.headingDeg) * RADIANS_PER_DEGREE;
  return {
    alongM: distanceM * Math.cos(angleRad),
    lateralM: Math.abs(distanceM * Math.sin(angleRad)),
  };
}

/** Returns how far a motorway can depart from a straight line over `distanceM`. */
export function calculateCurveAllowanceM(distanceM: number): number {
  return (distanceM * distanceM) / (2 * minCurveRadiusM);
}

/** Returns how far a motorway can turn between `position` and `gantry`. */
export function calculateMaxTurnDeg(position: Position, gantry: Gantry): number {
  return measureDisplacement(position, gantry).distanceM / minCurveRadiusM / RADIANS_PER_DEGREE;
}

/** True when a motorway can lead from `position`, at most `maxAlongM` past `gantry`, through it. */
export function isBeforeGantry(gantry: Gantry, position: Position, maxAlongM: number): boolean {
  const { alongM, lateralM } = measureGantryOffset(gantry, position);
  if (alongM > 0 && Math.hypot(alongM, lateralM) > Math.max(maxAlongM, radiusM)) return false;
  return alongM <= maxAlongM && lateralM <= radiusM + calculateCurveAllowanceM(alongM);
}

/** False when only a tight S-bend leads from `pose` to `gantry`, as from a parallel road. */
export function isAlignedWithGantry(gantry: Gantry, pose: Pose): boolean {
  const { distanceM, bearingDeg } = measureDisplacement(pose, gantry);
  // On a straight line or a single arc, the two deviations from the chord cancel.
  const deviationSumDeg =
    calculateDeviationDeg(pose.headingDeg, bearingDeg) +
    calculateDeviationDeg(gantry.headingDeg, bearingDeg);
  const shiftM = Math.abs(distanceM * Math.sin((deviationSumDeg / 2) * RADIANS_PER_DEGREE));
  return shiftM <= radiusM + (distanceM * distanceM) / (4 * minTunnelRadiusM);
}

/**
 * Returns the signed road distance from `gantry` to a pose outside the section. That road is not
 * in the database, so it is modelled as the cubic curve that is tangent to both headings.
 */
export function estimateRoadOffsetM(gantry: Gantry, pose: Pose): number {
  const { alongM } = measureGantryOffset(gantry, pose);
  if (Math.abs(alongM) <= straightZoneM) return alongM;

  const chord = alongM < 0 ? measureDisplacement(pose, gantry) : measureDisplacement(gantry, pose);
  const poseRad = calculateDeviationDeg(pose.headingDeg, chord.bearingDeg) * RADIANS_PER_DEGREE;
  const gantryRad = calculateDeviationDeg(gantry.headingDeg, chord.bearingDeg) * RADIANS_PER_DEGREE;
  // Second-order expansion of the arc length of a cubic Hermite curve.
  const arcRatio = 1 + (2 * poseRad ** 2 - poseRad * gantryRad + 2 * gantryRad ** 2) / 30;
  return Math.sign(alongM) * chord.distanceM * arcRatio;
}
