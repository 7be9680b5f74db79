import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runAutolinking } from './support/expo-cli';

const EXPECTED_MODULE_NAMES = [
  'audio-focus',
  'background-timer',
  'expo-location',
  'expo-speech',
  'location-task-cleanup',
  'store-billing',
];

describe.each(['frontend', 'dev'])('the %s project', (projectDirectory) => {
  const resolutions = {};

  beforeAll(async () => {
    resolutions.apple = await runAutolinking(projectDirectory, 'resolve', 'apple');
    resolutions.android = await runAutolinking(projectDirectory, 'resolve', 'android');
  });

  test.each(['apple', 'android'])('links the Expo modules on %s', (platform) => {
    const moduleNames = resolutions[platform].modules.map(({ packageName }) => packageName);
    expect(moduleNames).toEqual(expect.arrayContaining(EXPECTED_MODULE_NAMES));
  });

  test('links the car library', async () => {
    const { dependencies } = await runAutolinking(projectDirectory, 'react-native-config', 'ios');
    expect(Object.keys(dependencies)).toContain('@iternio/react-native-auto-play');
  });

  test('compiles expo-speech from source on Android, so that its patch applies', () => {
    expect(resolutions.android.configuration.buildFromSource).toContain('expo-speech');
  });
});

test('the installed expo-speech keeps its engine when the Activity is destroyed', () => {
  const packageDirectory = path.dirname(require.resolve('expo-speech/package.json'));
  const sourcePath = path.join(
    packageDirectory,
    'android/src/main/java/expo/modules/speech/SpeechModule.kt',
  );
  expect(readFileSync(sourcePath, 'utf8')).not.toContain('OnActivityDestroys');
});
