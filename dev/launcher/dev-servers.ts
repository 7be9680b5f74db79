import { once } from 'node:events';
import { startApiServer } from './api-server';
import { spawnExpoServer, waitForBundle } from './expo-server';
import { resolvePort } from './ports';
import type { LauncherSettings } from './settings';

const LOOPBACK_HOST = '127.0.0.1';
const ALL_INTERFACES_HOST = '0.0.0.0';

export interface DevServers {
  previewUrl: string;
  apiUrl: string;
  /** Resolves when both servers have stopped. The backend stops whenever Expo exits. */
  stopPromise: Promise<void>;
  waitUntilReady: () => Promise<void>;
  stopServers: () => Promise<void>;
}

export async function startDevServers(
  settings: LauncherSettings & { isAutomated?: boolean },
): Promise<DevServers> {
  const { lanHost, isAutomated } = settings;
  const listenHost = lanHost ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

  const apiPort = await resolvePort(listenHost, settings.apiPort, 'API_PORT');
  const apiUrl = `http://${lanHost ?? LOOPBACK_HOST}:${apiPort}`;
  const apiServer = await startApiServer(listenHost, apiPort);

  const port = await resolvePort(listenHost, settings.previewPort, 'PREVIEW_PORT').catch(
    async (error: unknown) => {
      await apiServer.close();
      throw error;
    },
  );
  const expoServer = spawnExpoServer({ port, apiUrl, lanHost, isAutomated });
  const stopPromise = once(expoServer, 'exit').then(() => apiServer.close());

  return {
    previewUrl: `http://${lanHost ?? 'localhost'}:${port}`,
    apiUrl,
    stopPromise,
    waitUntilReady: () => waitForBundle(expoServer, `http://${LOOPBACK_HOST}:${port}`),
    stopServers: () => {
      expoServer.kill();
      return stopPromise;
    },
  };
}
