import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import type { LocationService, LocationUpdateOptions } from '../app-services';
import { ignoreError } from './ignore-error';
import { convertLocationsToFixes } from './location-fixes';
import {
  isLocationTaskStarted,
  SAMPLING_OPTIONS,
  setLocationTaskListener,
  startLocationTask,
  stopLocationTask,
} from './location-task';

/** Keeps at most one source running: the task in `background` mode, the watcher otherwise. */
export function createLocationUpdates(): Pick<LocationService, 'startUpdates' | 'stopUpdates'> {
  const mutex = new Mutex();
  let requestedOptions: LocationUpdateOptions | null = null;
  let watcher: Location.LocationSubscription | null = null;

  function emitLocations(locations: Location.LocationObject[]): void {
    const fixes = convertLocationsToFixes(locations);
    if (fixes.length > 0) requestedOptions?.onFixes(fixes);
  }

  async function startWatcher(): Promise<void> {
    // The dialog asks for network location, and declining it would also reject GPS updates.
    const options = { ...SAMPLING_OPTIONS, mayShowUserSettingsDialog: false };
    watcher = await Location.watchPositionAsync(options, (location) => emitLocations([location]));
  }

  async function startBackgroundSource({ notification }: LocationUpdateOptions): Promise<void> {
    try {
      await startLocationTask(notification);
    } catch {
      // Android refuses without an active Activity, as after a launch from the car.
      if (!(await isLocationTaskStarted())) await startWatcher();
    }
  }

  async function replaceSource(options: LocationUpdateOptions | null): Promise<void> {
    watcher?.remove();
    watcher = null;
    if (options?.mode === 'background') return startBackgroundSource(options);
    await stopLocationTask();
    if (options?.mode === 'foreground') await startWatcher();
  }

  function applyOptions(options: LocationUpdateOptions | null): Promise<void> {
    requestedOptions = options;
    return mutex.runExclusive(() => replaceSource(options));
  }

  setLocationTaskListener(emitLocations);

  // A task registration outlives the process that made it.
  applyOptions(null).catch(ignoreError);

  // Android suspends the watcher when the Activity pauses, so the task replaces it when it can.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && watcher && requestedOptions?.mode === 'background') {
      applyOptions(requestedOptions).catch(ignoreError);
    }
  });

  return { startUpdates: applyOptions, stopUpdates: () => applyOptions(null) };
}
