import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AppServices, LocationAccess } from '@/services/app-services';
import { ignoreError } from '@/services/ignore-error';
import type { LocationAccessStore } from '../types/drive.types';

const UNKNOWN_ACCESS: LocationAccess = {
  permission: 'undetermined',
  isPrecise: true,
  areServicesEnabled: true,
};

/** Adds the methods that only other stores call. No method rejects. */
export interface LocationAccessController extends LocationAccessStore {
  refreshAccess: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
}

export async function createLocationAccessStore({
  lifecycle,
  location,
}: AppServices): Promise<LocationAccessController> {
  const store = createStore<LocationAccess>(() => UNKNOWN_ACCESS);
  // Serialised, so that a slow read cannot overwrite the result of a later one.
  const readMutex = new Mutex();

  function refreshAccess(): Promise<void> {
    return readMutex.runExclusive(async () => {
      const access = await location.getAccess().catch(() => store.getState());
      if (!shallow(access, store.getState())) store.setState(access);
    });
  }

  lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground) void refreshAccess();
  });
  await refreshAccess();

  return {
    ...store,
    refreshAccess,
    requestForegroundPermission: () =>
      location.requestForegroundPermission().then(refreshAccess, refreshAccess),
    requestBackgroundPermission: () =>
      location.requestBackgroundPermission().then(refreshAccess, refreshAccess),
    openSystemSettings: () => location.openSystemSettings().catch(ignoreError),
  };
}
