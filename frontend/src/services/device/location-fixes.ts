import type { Fix } from '@tratta/core';
import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

/** An unknown measurement is negative on iOS and 0 on Android. */
function normalizeMeasurement(value: number | null): number | null {
  if (value === null || value < 0) return null;
  return Platform.OS === 'android' && value === 0 ? null : value;
}

/** Core Location marks an invalid latitude and longitude with a negative accuracy. */
function hasValidPosition({ coords }: LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy >= 0;
}

export function convertLocationsToFixes(locations: LocationObject[]): Fix[] {
  return locations.filter(hasValidPosition).map(({ coords, timestamp }) => ({
    lat: coords.latitude,
    lon: coords.longitude,
    speedMps: normalizeMeasurement(coords.speed),
    headingDeg: normalizeMeasurement(coords.heading),
    accuracyM: normalizeMeasurement(coords.accuracy),
    timeMs: timestamp,
  }));
}
