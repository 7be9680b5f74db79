import type { ExpoConfig } from 'expo/config';
import type { Language } from '../src/i18n/language';
import { permissionMessages } from '../src/i18n/messages/permission.messages';

/** The native template and the libraries declare these, and the app uses none. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  // With this permission JobScheduler writes every fix of the location task to disk.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.gms.permission.CAR_FUEL',
  'com.google.android.gms.permission.CAR_MILEAGE',
  'com.google.android.gms.permission.CAR_SPEED',
];

/** Apple's reason code for each restricted API category that the app or a library calls. */
const IOS_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

export const IOS_PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(IOS_API_REASONS).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: category,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

export function getIosPurposeStrings(language: Language): Record<string, string> {
  const messages = permissionMessages[language];
  return {
    NSLocationWhenInUseUsageDescription: messages.locationWhenInUse,
    NSLocationAlwaysAndWhenInUseUsageDescription: messages.locationAlways,
    // Never requested. The car library links both APIs, and App Store Connect rejects a binary
    // that links them without a purpose string (ITMS-90683).
    NSMicrophoneUsageDescription: messages.microphone,
    NSSpeechRecognitionUsageDescription: messages.speechRecognition,
  };
}
