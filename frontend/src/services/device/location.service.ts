import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationAccess, LocationService } from '../app-services';
import { createLocationUpdates } from './location-updates';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

function selectPermission(
  foreground: Location.PermissionResponse,
  background: Location.PermissionResponse,
): LocationAccess['permission'] {
  if (foreground.granted) return background.granted ? 'always' : 'whileInUse';
  return foreground.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    permission: selectPermission(foreground, background),
    isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    areServicesEnabled,
  };
}

async function requestForegroundPermission(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

/** When iOS shows no prompt, expo-location resolves after 1.5 s. */
async function requestBackgroundPermission(): Promise<void> {
  const { granted } = await Location.requestBackgroundPermissionsAsync();
  if (granted) await requestNotificationPermission();
}

/** Without it Android runs the foreground service but hides its notification. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

/** Only Android lets an app open the device-wide location switch. */
async function openSystemSettings(): Promise<void> {
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}

export function createDeviceLocation(): LocationService {
  return {
    getAccess,
    requestForegroundPermission,
    requestBackgroundPermission,
    openSystemSettings,
    ...createLocationUpdates(),
  };
}
