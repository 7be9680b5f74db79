import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { InputError } from '@tratta/backend';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const POLL_INTERVAL_MS = 200;

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, the CLI downloads the debugger's desktop shell and advertises itself over mDNS.
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ExpoServerOptions {
  port: number;
  apiUrl: string;
  lanHost?: string;
  /** Turns off file watching and progress output. Errors are still printed. */
  isAutomated?: boolean;
}

export function spawnExpoServer(options: ExpoServerOptions): ChildProcess {
  const { port, apiUrl, lanHost, isAutomated } = options;
  // Metro calls Promise.withResolvers, which Node 20 lacks.
  const nodeArguments = ['--require', require.resolve('core-js/actual/promise/with-resolvers')];
  const expoArguments = ['start', '--port', String(port), lanHost ? '--lan' : '--localhost'];
  const child = spawn(
    process.execPath,
    [...nodeArguments, require.resolve('expo/bin/cli'), ...expoArguments],
    {
      cwd: PROJECT_DIRECTORY,
      // Without a TTY the CLI never prompts, and Ctrl-C reaches this process.
      stdio: ['ignore', isAutomated ? 'ignore' : 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        ...(isAutomated && { CI: '1' }),
        NODE_ENV: 'development',
        // tsx sets it relative to the repository root, and app.config.ts loads tsx again.
        TSX_TSCONFIG_PATH: undefined,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    },
  );
  child.stdout?.pipe(process.stdout);
  return child;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitForPage(expoServer: ChildProcess, pageUrl: string): Promise<string> {
  while (isRunning(expoServer)) {
    const response = await fetch(pageUrl).catch(() => null);
    if (response?.ok) return response.text();
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new InputError('expo start exited before the preview was ready: see its output above.');
}

/**
 * Resolves when Metro has processed the page's bundle, so that the first visit loads at once.
 * A build error does not reject: Metro prints it, and builds again when the source changes.
 */
export async function waitForBundle(expoServer: ChildProcess, pageUrl: string): Promise<void> {
  const html = await waitForPage(expoServer, pageUrl);
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${pageUrl} has no script element`);
  const response = await fetch(new URL(bundlePath, pageUrl));
  await response.arrayBuffer();
}
