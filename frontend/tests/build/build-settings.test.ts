import { assertReleaseApiUrl, isBuildFlagEnabled } from '../../plugins/build-settings';
import { createTemporaryDirectory, runExpo } from './support/expo-cli';
import { prebuildProject } from './support/prebuild';

const API_URL_ERROR = 'EXPO_PUBLIC_API_URL must be an https:// URL in a release build';

function summarizeCarIntegrations({ infoPlist, entitlements, manifest }) {
  const [application] = manifest.application;
  const sceneConfigurations = infoPlist.UIApplicationSceneManifest?.UISceneConfigurations ?? {};
  return {
    hasCarPlayScene: 'CPTemplateApplicationSceneSessionRoleApplication' in sceneConfigurations,
    hasCarPlayEntitlement: 'com.apple.developer.carplay-driving-task' in entitlements,
    removedAndroidEntries: [...(application.service ?? []), ...application['meta-data']]
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']),
  };
}

describe('EXPO_PUBLIC_API_URL', () => {
  const outputDirectory = createTemporaryDirectory();

  test('a production export without it fails and names it', async () => {
    await expect(runExpo('frontend', ['export', '--output-dir', outputDirectory])).rejects.toThrow(
      API_URL_ERROR,
    );
  });

  test.each(['http://sections.example', 'sections.example', 'https://'])(
    'a release rejects "%s"',
    (apiUrl) => {
      expect(() =>
        assertReleaseApiUrl({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl }),
      ).toThrow(`${API_URL_ERROR}, received "${apiUrl}"`);
    },
  );

  test.each(['preview', 'production'])('the %s profile requires it', (profile) => {
    expect(() => assertReleaseApiUrl({ EAS_BUILD_PROFILE: profile })).toThrow(API_URL_ERROR);
  });

  test('the development profile does not require it', () => {
    expect(() => assertReleaseApiUrl({ EAS_BUILD_PROFILE: 'development' })).not.toThrow();
  });
});

describe('car integrations', () => {
  test('the simulator project has both with no variable set', async () => {
    expect(summarizeCarIntegrations(await prebuildProject('dev'))).toEqual({
      hasCarPlayScene: true,
      hasCarPlayEntitlement: true,
      removedAndroidEntries: [],
    });
  });

  test('TRATTA_CARPLAY=0 removes only CarPlay', async () => {
    const nativeConfig = await prebuildProject('frontend', { TRATTA_CARPLAY: '0' });
    expect(summarizeCarIntegrations(nativeConfig)).toEqual({
      hasCarPlayScene: false,
      hasCarPlayEntitlement: false,
      removedAndroidEntries: [],
    });
  });

  test('TRATTA_ANDROID_AUTO=0 removes only Android Auto', async () => {
    const nativeConfig = await prebuildProject('frontend', { TRATTA_ANDROID_AUTO: '0' });
    expect(summarizeCarIntegrations(nativeConfig)).toEqual({
      hasCarPlayScene: true,
      hasCarPlayEntitlement: true,
      removedAndroidEntries: [
        'com.margelo.nitro.swe.iternio.reactnativeautoplay.AndroidAutoService',
        'com.google.android.gms.car.application',
      ],
    });
  });

  test('a build flag value other than 0 or 1 is an error', () => {
    expect(() => isBuildFlagEnabled({ TRATTA_CARPLAY: 'off' }, 'TRATTA_CARPLAY')).toThrow(
      'TRATTA_CARPLAY must be "0" or "1", received "off"',
    );
  });
});
