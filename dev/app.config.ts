// Expo compiles only this file. tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createExpoConfig } from '../frontend/plugins/create-expo-config';

/** The app's own native configuration under another identity, so both install side by side. */
export default function getAppConfig(): ExpoConfig {
  const config = createExpoConfig({
    name: 'Tratta Simulator',
    slug: 'tratta-simulator',
    applicationId: 'it.tratta.app.simulator',
  });
  return { ...config, platforms: ['ios', 'android', 'web'] };
}
