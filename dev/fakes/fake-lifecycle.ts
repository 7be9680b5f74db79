import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LifecycleService } from '@/services/app-services';

export interface FakeLifecycle extends LifecycleService {
  state: StoreApi<{ isForeground: boolean }>;
  /** Always notifies: `true` while in the foreground is the return from iOS `inactive`. */
  setForeground: (isForeground: boolean) => void;
}

export function createFakeLifecycle(isInitiallyForeground = true): FakeLifecycle {
  const state = createStore(() => ({ isForeground: isInitiallyForeground }));
  return {
    state,
    setForeground: (isForeground) => state.setState({ isForeground }),
    isForeground: () => state.getState().isForeground,
    subscribeToForeground: (listener) =>
      state.subscribe(({ isForeground }) => listener(isForeground)),
  };
}
