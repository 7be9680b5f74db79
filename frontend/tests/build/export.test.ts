import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, runExpo } from './support/expo-cli';

const API_URL = 'https://sections.example';
const EXPORT_FLAGS = ['--no-bytecode', '--no-minify', '--source-maps', '--max-workers=1'];
const EXPORT_TIMEOUT_MS = 240_000;

const outputDirectory = createTemporaryDirectory();
const readOutput = (filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8');

beforeAll(async () => {
  const args = ['export', ...EXPORT_FLAGS, '--output-dir', outputDirectory];
  await runExpo('frontend', args, { EXPO_PUBLIC_API_URL: API_URL });
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundlePath, sourcePaths;

  beforeAll(() => {
    bundlePath = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
    const { sections } = JSON.parse(readOutput(`${bundlePath}.map`));
    sourcePaths = sections.flatMap(({ map }) => map.sources);
  });

  test('contains the app and the device adapters', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/frontend/src/App.tsx',
        '/frontend/src/services/device/create-device-services.ts',
      ]),
    );
  });

  test.each(['/dev/', '/backend/', '/node_modules/react-native-web/', '/node_modules/react-dom/'])(
    'contains nothing from %s',
    (directory) => {
      expect(sourcePaths.filter((sourcePath) => sourcePath.startsWith(directory))).toEqual([]);
    },
  );

  test('contains EXPO_PUBLIC_API_URL', () => {
    expect(readOutput(bundlePath).includes(API_URL)).toBe(true);
  });
});
