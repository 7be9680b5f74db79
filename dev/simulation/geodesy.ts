// The ground truth must not share the engine's geometry code, or both would share its errors.
import type { Position } from '@tratta/core';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Offset {
  eastM: number;
  northM: number;
}

export interface Pose extends Position {
  headingDeg: number;
}

/** Returns the length of one degree of longitude and of latitude at `lat`, on the WGS 84 ellipsoid. */
function calculateDegreeSize(lat: number): Offset {
  const latRad = lat * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
  const primeVerticalM = (RADIANS_PER_DEGREE * WGS84_SEMI_MAJOR_AXIS_M) / Math.sqrt(curvatureTerm);
  return {
    eastM: primeVerticalM * Math.cos(latRad),
    northM: (primeVerticalM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm,
  };
}

export function calculateOffset(from: Position, to: Position): Offset {
  const degree = calculateDegreeSize((from.lat + to.lat) / 2);
  return { eastM: (to.lon - from.lon) * degree.eastM, northM: (to.lat - from.lat) * degree.northM };
}

export function calculateDistanceM(from: Position, to: Position): number {
  const { eastM, northM } = calculateOffset(from, to);
  return Math.hypot(eastM, northM);
}

export function normalizeHeadingDeg(headingDeg: number): number {
  return ((headingDeg % 360) + 360) % 360;
}

export function calculateHeadingDeg(from: Position, to: Position): number {
  const { eastM, northM } = calculateOffset(from, to);
  return normalizeHeadingDeg(Math.atan2(eastM, northM) / RADIANS_PER_DEGREE);
}

export function applyOffset(origin: Position, offset: Offset): Position {
  const degree = calculateDegreeSize(origin.lat);
  return {
    lat: origin.lat + offset.northM / degree.northM,
    lon: origin.lon + offset.eastM / degree.eastM,
  };
}

export function translatePosition(
  origin: Position,
  headingDeg: number,
  distanceM: number,
): Position {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return applyOffset(origin, {
    eastM: distanceM * Math.sin(headingRad),
    northM: distanceM * Math.cos(headingRad),
  });
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
