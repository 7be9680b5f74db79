export type * from './engine/run-event.types';
export type * from './engine/snapshot.types';
export * from './figures/effective-limit';
export type * from './fixes/fix';
export * from './sections/section';
export { DEFAULT_MARGIN_KMH } from './figures/average';
export { calculateAllowedTimeS } from './figures/target';
export { convertKmhToMps, convertMpsToKmh, MS_PER_S } from './figures/units';
export { calculatePathLengthM } from './geometry/path-length';
