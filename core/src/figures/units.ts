export const MS_PER_S = 1000;

const KMH_PER_MPS = 3.6;

export function convertKmhToMps(speedKmh: number): number {
  return speedKmh / KMH_PER_MPS;
}

export function convertMpsToKmh(speedMps: number): number {
  return speedMps * KMH_PER_MPS;
}

/** Returns a negative duration when `toMs` precedes `fromMs`. */
export function calculateDurationS(fromMs: number, toMs: number): number {
  return (toMs - fromMs) / MS_PER_S;
}
