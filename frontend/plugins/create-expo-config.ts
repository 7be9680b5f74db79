import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { LANGUAGES } from '../src/i18n/language';
import { PALETTES } from '../src/theme/palettes';
import { isBuildFlagEnabled } from './build-settings';
import {
  BLOCKED_ANDROID_PERMISSIONS,
  getIosPurposeStrings,
  IOS_PRIVACY_MANIFEST,
} from './permissions';
import { withAndroidAutoCategory } from './with-android-auto-category';
import { withAndroidAutoKeepRule } from './with-android-auto-keep-rule';
import { withBackgroundModes } from './with-background-modes';
import { withCarPlayLaunch } from './with-carplay-launch';
import { withCarPlayScene } from './with-carplay-scene';
import { withoutAndroidAutoService } from './without-android-auto-service';

interface AppIdentity {
  name: string;
  slug: string;
  /** The iOS bundle identifier and the Android package. */
  applicationId: string;
}

/** Relative to the project root, which is `frontend/` or its sibling `dev/`. */
const ASSETS_DIRECTORY = '../frontend/assets';
/** Dark until the theme is known, so that a launch at night shows no white frame. */
const LAUNCH_COLOR = PALETTES.night.page;

const LIBRARY_PLUGINS: ExpoConfig['plugins'] = [
  [
    'expo-location',
    {
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: `${ASSETS_DIRECTORY}/notification-icon.png`,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-localization', { supportedLocales: [...LANGUAGES], supportsRTL: false }],
  [
    'expo-splash-screen',
    {
      image: `${ASSETS_DIRECTORY}/splash-icon.png`,
      imageWidth: 160,
      backgroundColor: LAUNCH_COLOR,
    },
  ],
];

function createBaseConfig({ name, slug, applicationId }: AppIdentity): ExpoConfig {
  return {
    name,
    slug,
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    backgroundColor: LAUNCH_COLOR,
    icon: `${ASSETS_DIRECTORY}/icon.png`,
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, { ios: getIosPurposeStrings(language) }]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: getIosPurposeStrings('en'),
      privacyManifests: IOS_PRIVACY_MANIFEST,
    },
    android: {
      package: applicationId,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${ASSETS_DIRECTORY}/adaptive-icon.png`,
        monochromeImage: `${ASSETS_DIRECTORY}/monochrome-icon.png`,
        backgroundColor: LAUNCH_COLOR,
      },
    },
    plugins: LIBRARY_PLUGINS,
  };
}

export function createExpoConfig(identity: AppIdentity): ExpoConfig {
  // The car library stays linked in every build, because the bundle always imports it.
  const plugins = [withBackgroundModes, withAndroidAutoCategory, withAndroidAutoKeepRule];
  if (isBuildFlagEnabled(process.env, 'TRATTA_CARPLAY')) {
    plugins.push(withCarPlayScene, withCarPlayLaunch);
  }
  if (!isBuildFlagEnabled(process.env, 'TRATTA_ANDROID_AUTO')) {
    plugins.push(withoutAndroidAutoService);
  }
  return plugins.reduce((config, applyPlugin) => applyPlugin(config), createBaseConfig(identity));
}
