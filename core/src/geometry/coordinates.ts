export const MAX_LATITUDE_DEG = 90;
export const MAX_LONGITUDE_DEG = 180;

/** False for NaN. */
export function isValidPosition(lat: number, lon: number): boolean {
  return Math.abs(lat) <= MAX_LATITUDE_DEG && Math.abs(lon) <= MAX_LONGITUDE_DEG;
}
