import { execFile } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../../..');

const EXPO_BIN_DIRECTORY = path.join(path.dirname(require.resolve('expo/package.json')), 'bin');

/** Overrides the build settings of the developer's shell and `.env` files. */
const BASE_ENVIRONMENT = {
  CI: '1',
  EAS_BUILD_PROFILE: '',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: '',
  NODE_ENV: undefined,
  TRATTA_ANDROID_AUTO: '',
  TRATTA_CARPLAY: '',
};

/** The directory is removed after the enclosing suite. */
export function createTemporaryDirectory() {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'tratta-build-')));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

async function runExecutable(executableName, projectDirectory, args, environment) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(EXPO_BIN_DIRECTORY, executableName), ...args],
    {
      cwd: path.resolve(REPOSITORY_ROOT, projectDirectory),
      env: { ...process.env, ...BASE_ENVIRONMENT, ...environment },
    },
  );
  return stdout;
}

export function runExpo(projectDirectory, args, environment = {}) {
  return runExecutable('cli', projectDirectory, args, environment);
}

export async function runAutolinking(projectDirectory, command, platform) {
  return JSON.parse(
    await runExecutable('autolinking', projectDirectory, [
      command,
      '--platform',
      platform,
      '--json',
    ]),
  );
}
