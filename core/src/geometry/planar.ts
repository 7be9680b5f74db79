// Geometry on a plane tangent to the WGS 84 ellipsoid. It runs for every fix, where geolib's
// spherical distance is too inexact (0.3%) and its ellipsoidal distance too slow.
import type { Position } from '../fixes/fix';

export const RADIANS_PER_DEGREE = Math.PI / 180;

const EQUATOR_M_PER_DEGREE = 6_378_137 * RADIANS_PER_DEGREE;
const ECCENTRICITY_SQUARED = 0.00669438;

/** A position with a direction of travel, which is `null` when unknown. */
export interface Pose extends Position {
  headingDeg: number | null;
}

export interface PlaneScale {
  mPerDegreeLat: number;
  mPerDegreeLon: number;
}

export interface Displacement {
  distanceM: number;
  /** Clockwise from north, in [-180, 180]. */
  bearingDeg: number;
}

export function calculatePlaneScale(lat: number): PlaneScale {
  const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine);
  const primeVerticalM = EQUATOR_M_PER_DEGREE / Math.sqrt(curvatureTerm);
  return {
    mPerDegreeLat: (primeVerticalM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm,
    mPerDegreeLon: primeVerticalM * cosine,
  };
}

export function measureDisplacement(from: Position, to: Position): Displacement {
  const scale = calculatePlaneScale((from.lat + to.lat) / 2);
  const eastM = (to.lon - from.lon) * scale.mPerDegreeLon;
  const northM = (to.lat - from.lat) * scale.mPerDegreeLat;
  return {
    distanceM: Math.sqrt(eastM * eastM + northM * northM),
    bearingDeg: Math.atan2(eastM, northM) / RADIANS_PER_DEGREE,
  };
}

export function translatePosition(
  from: Position,
  { distanceM, bearingDeg }: Displacement,
): Position {
  const scale = calculatePlaneScale(from.lat);
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: from.lat + (distanceM * Math.cos(bearingRad)) / scale.mPerDegreeLat,
    lon: from.lon + (distanceM * Math.sin(bearingRad)) / scale.mPerDegreeLon,
  };
}

/** Returns the signed angle from `bearingDeg` to `headingDeg`, or 0 for an unknown heading. */
export function calculateDeviationDeg(headingDeg: number | null, bearingDeg: number): number {
  if (headingDeg === null) return 0;
  const differenceDeg = headingDeg - bearingDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}

/** An unknown heading is within every angle. */
export function isWithinAngle(
  headingDeg: number | null,
  bearingDeg: number,
  maxAngleDeg: number,
): boolean {
  return Math.abs(calculateDeviationDeg(headingDeg, bearingDeg)) <= maxAngleDeg;
}
