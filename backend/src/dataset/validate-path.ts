import { calculatePathLengthM, type Section } from '@tratta/core';
import { getGreatCircleBearing } from 'geolib';
import type { CatalogValues, Direction } from '../catalog/catalog-row';
import { calculateRangeLengthM, formatKmRange } from '../catalog/km-range';
import {
  convertToSectionPath,
  isPathCurrent,
  PATHS_FILE_NAME,
  type PathFeature,
} from '../paths/path-feature';

const ITALY_BOUNDS = { minLat: 36.6, maxLat: 47.1, minLon: 6.6, maxLon: 18.6 };
const MIN_LENGTH_M = 500;
const MAX_LENGTH_M = 60_000;
const MAX_LENGTH_DIFFERENCE_PERCENT = 15;

/** A direction is nominal (the southbound A2 runs north-east in places), so the bound is wide. */
const MAX_BEARING_DIFFERENCE_DEG = 135;
const BEARINGS_DEG: Record<Direction, number> = { north: 0, east: 90, south: 180, west: 270 };

type Path = Section['path'];

/** Returns the first reason why `feature` cannot be the path of `row`. */
export function findPathError(row: CatalogValues, feature?: PathFeature): string | undefined {
  if (!feature) return `no path; run sections:slice, or draw one in ${PATHS_FILE_NAME}`;
  if (!isPathCurrent(feature, row)) {
    const { properties } = feature;
    return `the path is for ${properties.carriageway || row.carriageway} ${formatKmRange(properties)}, but carriageway, start_km and end_km are ${row.carriageway} ${formatKmRange(row)}; correct the row, run sections:slice, or redraw the path`;
  }
  const path = convertToSectionPath(feature);
  return findBoundsError(path) ?? findLengthError(row, path) ?? findBearingError(row, path);
}

function findBoundsError(path: Path): string | undefined {
  const { minLat, maxLat, minLon, maxLon } = ITALY_BOUNDS;
  const vertex = path.find(
    ([lat, lon]) => lat < minLat || lat > maxLat || lon < minLon || lon > maxLon,
  );
  if (!vertex) return undefined;
  return `the path must lie inside Italy, received latitude ${vertex[0]}, longitude ${vertex[1]}`;
}

function findLengthError(row: CatalogValues, path: Path): string | undefined {
  const rangeLengthM = calculateRangeLengthM(row);
  if (rangeLengthM < MIN_LENGTH_M || rangeLengthM > MAX_LENGTH_M) {
    return `start_km and end_km must be ${MIN_LENGTH_M} to ${MAX_LENGTH_M} m apart, received ${formatKmRange(row)}`;
  }
  const pathLengthM = calculatePathLengthM(path);
  const differencePercent = (100 * Math.abs(pathLengthM - rangeLengthM)) / rangeLengthM;
  if (differencePercent <= MAX_LENGTH_DIFFERENCE_PERCENT) return undefined;
  return `the path length must be within ${MAX_LENGTH_DIFFERENCE_PERCENT}% of the ${rangeLengthM} m between start_km and end_km, received ${Math.round(pathLengthM)} m`;
}

function findBearingError({ direction }: CatalogValues, path: Path): string | undefined {
  const points = path.map(([lat, lon]) => ({ lat, lon }));
  const bearingDeg = getGreatCircleBearing(points[0]!, points.at(-1)!);
  const differenceDeg = Math.abs(bearingDeg - BEARINGS_DEG[direction]);
  if (Math.min(differenceDeg, 360 - differenceDeg) <= MAX_BEARING_DIFFERENCE_DEG) return undefined;
  return `the path must be in driving order, but its bearing of ${Math.round(bearingDeg)}° is opposite to direction "${direction}"`;
}
