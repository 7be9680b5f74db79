import type { ReadableStore } from '@/state/readable-store';

/** Resolves to the first state of `store`, the current one included, that satisfies `predicate`. */
export function waitForState<State>(
  store: ReadableStore<State>,
  predicate: (state: State) => boolean,
): Promise<State> {
  if (predicate(store.getState())) return Promise.resolve(store.getState());
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    });
  });
}
