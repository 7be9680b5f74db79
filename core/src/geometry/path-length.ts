import { getPathLength, getPreciseDistance } from 'geolib';

/** geolib rounds each distance to 1 m by default. */
const DISTANCE_RESOLUTION_M = 0.001;

/** Returns the length on the WGS 84 ellipsoid of a path of `[lat, lon]` vertices. */
export function calculatePathLengthM(path: readonly (readonly [number, number])[]): number {
  return getPathLength(
    path.map(([lat, lon]) => ({ lat, lon })),
    (from, to) => getPreciseDistance(from, to, DISTANCE_RESOLUTION_M),
  );
}
