import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';
import { LocationTaskCleanup } from '../../../modules/location-task-cleanup';
import type { LocationService, LocationUpdateOptions } from '../app-services';
import { ignoreError } from '../ignore-error';
import { convertLocationsToFixes } from './location-fixes';
import {
  SAMPLING_OPTIONS,
  setLocationTaskListener,
  startLocationTask,
  stopLocationTask,
} from './location-task';

/** Android's dialog asks for network location, and declining it would also reject GPS updates. */
const WATCHER_OPTIONS = { ...SAMPLING_OPTIONS, mayShowUserSettingsDialog: false };

/** Keeps at most one source running: the task in `background` mode, the watcher otherwise. */
export function createLocationUpdates(): Pick<LocationService, 'startUpdates' | 'stopUpdates'> {
  const mutex = new Mutex();
  let requestedOptions: LocationUpdateOptions | null = null;
  let watcher: Location.LocationSubscription | null = null;

  function emitLocations(locations: Location.LocationObject[]): void {
    const fixes = convertLocationsToFixes(locations);
    if (fixes.length > 0) requestedOptions?.onFixes(fixes);
  }

  async function replaceSource(options: LocationUpdateOptions | null): Promise<void> {
    watcher?.remove();
    watcher = null;
    if (options?.mode === 'background') return startLocationTask(options.notification);
    await stopLocationTask();
    if (options?.mode === 'foreground') {
      watcher = await Location.watchPositionAsync(WATCHER_OPTIONS, (location) =>
        emitLocations([location]),
      );
    }
  }

  function applyOptions(options: LocationUpdateOptions | null): Promise<void> {
    requestedOptions = options;
    return mutex.runExclusive(() => replaceSource(options));
  }

  /** On Android expo-location pauses a watcher with the Activity, although a car can still need it. */
  async function restartWatcher(): Promise<void> {
    if (Platform.OS === 'android' && requestedOptions?.mode === 'foreground') {
      await replaceSource(requestedOptions);
    }
  }

  setLocationTaskListener(emitLocations);
  // Stops a task that an earlier process left registered.
  applyOptions(null).catch(ignoreError);
  LocationTaskCleanup?.addListener('onTasksUnregistered', () => {
    if (requestedOptions?.mode === 'background') requestedOptions.onInterrupt();
  });
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') mutex.runExclusive(restartWatcher).catch(ignoreError);
  });

  return { startUpdates: applyOptions, stopUpdates: () => applyOptions(null) };
}
