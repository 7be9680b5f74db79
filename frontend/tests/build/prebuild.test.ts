import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { permissionMessages } from '@/i18n/messages/permission.messages';
import { version } from '../../package.json';
import { prebuildProject } from './support/prebuild';

let entitlements, infoPlist, manifest, privacyManifest, projectDirectory;

const readText = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1));
}

beforeAll(async () => {
  ({ entitlements, infoPlist, manifest, privacyManifest, projectDirectory } =
    await prebuildProject('frontend'));
});

describe('the iOS project', () => {
  test('has the version of package.json', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test('runs in the background only for location and audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location', 'audio']);
  });

  test('has no purpose string besides the expected ones', () => {
    expect(Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'))).toEqual([
      // expo-dev-client removes this one from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  test.each(['en', 'it'])('has the location purpose strings in %s', (language) => {
    const strings = readText(`ios/Tratta/Supporting/${language}.lproj/InfoPlist.strings`);
    const { locationWhenInUse, locationAlways } = permissionMessages[language];
    expect(strings).toContain(`"NSLocationWhenInUseUsageDescription" = "${locationWhenInUse}";`);
    expect(strings).toContain(
      `"NSLocationAlwaysAndWhenInUseUsageDescription" = "${locationAlways}";`,
    );
  });

  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("has the CarPlay scene beside Expo's phone scene", () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
        CPTemplateApplicationSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'HeadUnitSceneDelegate' },
        ],
      },
    });
  });

  test('has only the CarPlay entitlement', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.carplay-driving-task': true,
    });
  });

  test('starts React Native for the CarPlay scene', () => {
    expect(readText('ios/Tratta/AppDelegate.swift')).toContain('initializeReactHost(');
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists portrait and landscape in %s',
    (key) => {
      expect(infoPlist[key]).toEqual(
        expect.arrayContaining([
          'UIInterfaceOrientationPortrait',
          'UIInterfaceOrientationLandscapeLeft',
        ]),
      );
    },
  );

  test('lets the app set the color scheme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('has the launch color on its root view', () => {
    expect(infoPlist.RCTRootViewBackgroundColor).toBe(0xff081320);
  });
});

describe('the Android project', () => {
  test('requests only location, its foreground service and the network', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
    ]);
  });

  test('removes RECEIVE_BOOT_COMPLETED, so that JobScheduler stores no fix', () => {
    expect(listPermissions({ isRemoved: true })).toContain('RECEIVE_BOOT_COMPLETED');
  });

  test("removes the car library's microphone and telemetry permissions", () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining(['RECORD_AUDIO', 'CAR_FUEL', 'CAR_MILEAGE', 'CAR_SPEED']),
    );
  });

  test('disables backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('declares the poi category for Android Auto', () => {
    expect(readText('android/gradle.properties')).toMatch(/^androidAutoAppCategory=poi$/m);
  });

  test("keeps the car library's class names in a minified build", () => {
    expect(readText('android/app/proguard-rules.pro')).toContain(
      '-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.**',
    );
  });

  test.each(['splashscreen_background', 'activityBackground'])(
    'has the launch color as %s',
    (colorName) => {
      expect(readText('android/app/src/main/res/values/colors.xml')).toContain(
        `<color name="${colorName}">#081320</color>`,
      );
    },
  );

  test.each([
    'drawable-xxxhdpi/location_foreground_service_icon.png',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  ])('has the icon %s', (iconPath) => {
    expect(existsSync(path.join(projectDirectory, 'android/app/src/main/res', iconPath))).toBe(
      true,
    );
  });
});
