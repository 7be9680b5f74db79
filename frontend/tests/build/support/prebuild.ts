import { cpSync, mkdtempSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from './expo-cli';

const PREBUILD_INPUT_PATHS = [
  'dev/app.config.ts',
  'dev/package.json',
  'frontend/app.config.ts',
  'frontend/assets',
  'frontend/package.json',
  'frontend/plugins',
  'frontend/src',
];

const temporaryDirectory = createTemporaryDirectory();

function copyRepository() {
  const rootDirectory = mkdtempSync(path.join(temporaryDirectory, 'repository-'));
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, inputPath), path.join(rootDirectory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(rootDirectory, 'node_modules'),
    'junction',
  );
  return rootDirectory;
}

/** Runs `expo prebuild` on a copy of `workspaceName`, and returns the generated native configuration. */
export async function prebuildProject(workspaceName, environment = {}) {
  const projectDirectory = path.join(copyRepository(), workspaceName);
  await runExpo(projectDirectory, ['prebuild', '--no-install'], environment);

  const iosDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const readPlist = (fileName) =>
    plist.parse(readFileSync(path.join(iosDirectory, fileName), 'utf8'));
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return {
    projectDirectory,
    infoPlist: readPlist('Info.plist'),
    entitlements: readPlist(`${path.basename(iosDirectory)}.entitlements`),
    privacyManifest: readPlist('PrivacyInfo.xcprivacy'),
    manifest,
  };
}
