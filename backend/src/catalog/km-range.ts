export const METRES_PER_KM = 1000;

/** The km posts of two gantries, in driving order. They descend on half of the carriageways. */
export interface KmRange {
  start_km: number;
  end_km: number;
}

/** Rounds to whole metres, the resolution of a km post. */
export function convertKmToM(km: number): number {
  return Math.round(km * METRES_PER_KM);
}

export function calculateRangeLengthM(range: KmRange): number {
  return convertKmToM(Math.abs(range.end_km - range.start_km));
}

/** Returns 1 when km ascend in the driving direction and -1 when they descend. */
export function getKmSign(range: KmRange): number {
  return Math.sign(range.end_km - range.start_km);
}

export function calculateOverlapM(first: KmRange, second: KmRange): number {
  const ranges = [first, second];
  const lowKm = Math.max(...ranges.map((range) => Math.min(range.start_km, range.end_km)));
  const highKm = Math.min(...ranges.map((range) => Math.max(range.start_km, range.end_km)));
  return Math.max(0, convertKmToM(highKm - lowKm));
}

export function formatKm(km: number): string {
  return km.toFixed(3);
}

export function formatKmRange(range: KmRange): string {
  return `km ${formatKm(range.start_km)} to ${formatKm(range.end_km)}`;
}
