import type { Fix } from '@tratta/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  LocationAccess,
  LocationService,
  LocationUpdateOptions,
} from '@/services/app-services';
import type { BackingStore } from './backing-store';

export interface FakeLocationState {
  /** The user's answer to the while-in-use prompt. */
  foregroundAnswer: 'allow' | 'allowApproximate' | 'deny';
  backgroundAnswer: 'allow' | 'deny';
  shouldFailStart: boolean;
  subscription: LocationUpdateOptions | null;
  startCount: number;
  permissionRequests: ('foreground' | 'background')[];
  openSettingsCount: number;
}

export interface FakeLocation extends LocationService {
  state: StoreApi<FakeLocationState>;
  /** A change in the system settings. As on a phone, the app is not notified. */
  setAccess: (changes: Partial<LocationAccess>) => void;
  /** Delivers one batch. Without a subscription it is dropped. */
  emitFixes: (fixes: Fix[]) => void;
  /** Returns `null` without a subscription. */
  getMode: () => LocationUpdateOptions['mode'] | null;
}

export function createFakeLocation(backingStore: BackingStore): FakeLocation {
  const state = createStore<FakeLocationState>(() => ({
    foregroundAnswer: 'allow',
    backgroundAnswer: 'allow',
    shouldFailStart: false,
    subscription: null,
    startCount: 0,
    permissionRequests: [],
    openSettingsCount: 0,
  }));
  const readAccess = (): LocationAccess => backingStore.getState().locationAccess;
  const setAccess = (changes: Partial<LocationAccess>): void =>
    backingStore.setState({ locationAccess: { ...readAccess(), ...changes } });
  const recordRequest = (request: 'foreground' | 'background'): void =>
    state.setState({ permissionRequests: [...state.getState().permissionRequests, request] });

  return {
    state,
    setAccess,
    emitFixes: (fixes) => state.getState().subscription?.onFixes(fixes),
    getMode: () => state.getState().subscription?.mode ?? null,
    getAccess: () => Promise.resolve(readAccess()),
    requestForegroundPermission: () => {
      recordRequest('foreground');
      const { foregroundAnswer } = state.getState();
      if (readAccess().permission === 'undetermined') {
        setAccess({
          permission: foregroundAnswer === 'deny' ? 'denied' : 'whileInUse',
          isPrecise: foregroundAnswer !== 'allowApproximate',
        });
      }
      return Promise.resolve();
    },
    requestBackgroundPermission: () => {
      recordRequest('background');
      const { backgroundAnswer } = state.getState();
      if (readAccess().permission === 'whileInUse' && backgroundAnswer === 'allow') {
        setAccess({ permission: 'always' });
      }
      return Promise.resolve();
    },
    startUpdates: (options) => {
      const { shouldFailStart, startCount } = state.getState();
      state.setState({
        subscription: shouldFailStart ? null : options,
        startCount: startCount + 1,
      });
      return shouldFailStart
        ? Promise.reject(new Error('startUpdates failed: shouldFailStart is true'))
        : Promise.resolve();
    },
    stopUpdates: () => {
      state.setState({ subscription: null });
      return Promise.resolve();
    },
    openSystemSettings: () => {
      state.setState({ openSettingsCount: state.getState().openSettingsCount + 1 });
      return Promise.resolve();
    },
  };
}
