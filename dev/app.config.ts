import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tratta Simulator',
  slug: 'tratta-simulator',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
