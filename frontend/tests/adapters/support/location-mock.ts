import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

/** A location as both platforms deliver it, with `coordsOverrides` applied. */
export function createLocation(coordsOverrides = {}, timestamp = 1_800_000_000_000) {
  const coords = {
    latitude: 44.6,
    longitude: 10.9,
    altitude: 35,
    altitudeAccuracy: 3,
    accuracy: 4,
    heading: 120,
    speed: 33,
  };
  return { coords: { ...coords, ...coordsOverrides }, timestamp };
}

/** Gives the mocked expo-location the rules of its native modules, and returns its state. */
export function mockLocationSources() {
  const sources = { isTaskStarted: false, watchers: new Set() };
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => sources.isTaskStarted);
  Location.startLocationUpdatesAsync.mockImplementation(async () => {
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      throw new Error('The foreground service cannot start in the background');
    }
    sources.isTaskStarted = true;
  });
  Location.stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!sources.isTaskStarted) throw new Error('Task not found');
    sources.isTaskStarted = false;
  });
  Location.watchPositionAsync.mockImplementation(async (_options, listener) => {
    sources.watchers.add(listener);
    return { remove: () => sources.watchers.delete(listener) };
  });
  return sources;
}

export function mockPermissions({
  foreground = 'granted',
  background = 'granted',
  isPrecise = true,
}) {
  const accuracyDetails = Platform.select({
    ios: { ios: { accuracy: isPrecise ? 'full' : 'reduced' } },
    android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
  });
  const backgroundResponse = { status: background, granted: background === 'granted' };
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: foreground,
    granted: foreground === 'granted',
    ...accuracyDetails,
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue(backgroundResponse);
  Location.requestBackgroundPermissionsAsync.mockResolvedValue(backgroundResponse);
}
