// Expo compiles only this file. tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { assertReleaseApiUrl } from './plugins/build-settings';
import { createExpoConfig } from './plugins/create-expo-config';

export default function getAppConfig(): ExpoConfig {
  assertReleaseApiUrl(process.env);
  return createExpoConfig({ name: 'Tratta', slug: 'tratta', applicationId: 'it.tratta.app' });
}
