import { createStore } from 'zustand/vanilla';
import type { CarDisplayService } from '@/services/app-services';
import type { ReadableStore } from '@/state/readable-store';

export type CarConnectionStore = ReadableStore<{ isConnected: boolean }>;

export function createCarConnectionStore(carDisplay: CarDisplayService): CarConnectionStore {
  const store = createStore(() => ({ isConnected: false }));
  carDisplay.subscribeToConnection((isConnected) => store.setState({ isConnected }));
  return store;
}
