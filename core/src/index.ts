export type * from './engine/run-event.types';
export type * from './engine/snapshot.types';
export * from './figures/effective-limit';
export type * from './fixes/fix';
export * from './sections/section';
