import { convertKmhToMps } from './units';

/** Returns the shortest time in which `lengthM` can be driven with an average within `limitKmh`. */
export function calculateAllowedTimeS(lengthM: number, limitKmh: number): number {
  return lengthM / convertKmhToMps(limitKmh);
}
