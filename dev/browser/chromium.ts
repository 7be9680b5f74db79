import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { InputError } from '@tratta/backend';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright already turns off background networking, component updates and sync. */
const LOOPBACK_ONLY_ARGUMENTS = [
  '--disable-quic',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export function findChromium(environment: Record<string, string | undefined>): string {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath } = environment;
  for (const name of configuredPath ? [configuredPath] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { path: searchPath, nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new InputError(
    configuredPath
      ? `CHROMIUM_PATH must name a Chromium executable, received "${configuredPath}"`
      : 'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(process.env),
    args: [
      '--disable-gpu',
      '--disable-lcd-text',
      '--font-render-hinting=none',
      ...LOOPBACK_ONLY_ARGUMENTS,
    ],
  });
}
