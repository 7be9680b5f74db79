import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/app-services';
import type { BackingStore } from './backing-store';

interface FakeKeyValueStorageState {
  /** A write rejects and keeps the old value. */
  isDiskFull: boolean;
  shouldFailReads: boolean;
}

export interface FakeKeyValueStorage extends KeyValueStorage {
  state: StoreApi<FakeKeyValueStorageState>;
}

export function createFakeKeyValueStorage(backingStore: BackingStore): FakeKeyValueStorage {
  const state = createStore<FakeKeyValueStorageState>(() => ({
    isDiskFull: false,
    shouldFailReads: false,
  }));
  return {
    state,
    getItem: (key) =>
      state.getState().shouldFailReads
        ? Promise.reject(new Error(`EIO: cannot read key ${key}`))
        : Promise.resolve(backingStore.getState().keyValues[key] ?? null),
    setItem: (key, value) => {
      if (state.getState().isDiskFull) {
        return Promise.reject(new Error(`ENOSPC: cannot write key ${key}`));
      }
      backingStore.setState(({ keyValues }) => ({ keyValues: { ...keyValues, [key]: value } }));
      return Promise.resolve();
    },
  };
}
