import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationAccess } from '@/services/app-services';

/** What a phone and its store account keep between launches. It serialises as JSON. */
export interface BackingState {
  /** Content by file name. */
  files: Record<string, string>;
  keyValues: Record<string, string>;
  locationAccess: LocationAccess;
  isPurchased: boolean;
}

export type BackingStore = StoreApi<BackingState>;

/** Without `overrides`, the state of a fresh install. */
export function createBackingStore(overrides: Partial<BackingState> = {}): BackingStore {
  return createStore<BackingState>(() => ({
    files: {},
    keyValues: {},
    locationAccess: { permission: 'undetermined', isPrecise: true, areServicesEnabled: true },
    isPurchased: false,
    ...overrides,
  }));
}
