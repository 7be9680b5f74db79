import type { StoreApi } from 'zustand/vanilla';

/** The read side of a store. State changes only through the methods that each store adds. */
export type ReadableStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
