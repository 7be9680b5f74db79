import { isIPv4 } from 'node:net';
import { DEFAULT_SERVER_PORT, InputError, parsePortVariable } from '@tratta/backend';

const DEFAULT_PREVIEW_PORT = 8081;

export interface LauncherSettings {
  /** 0 selects an ephemeral port. */
  previewPort: number;
  apiPort: number;
  /** This computer's address on the local network. Without it both servers use loopback only. */
  lanHost?: string;
}

export function parseLauncherSettings(environment: NodeJS.ProcessEnv): LauncherSettings {
  const lanHost = environment.LAN_HOST || undefined;
  if (lanHost && !isIPv4(lanHost)) {
    throw new InputError(`LAN_HOST must be this computer's IPv4 address, received "${lanHost}"`);
  }
  return {
    previewPort: parsePortVariable(environment, 'PREVIEW_PORT', DEFAULT_PREVIEW_PORT),
    apiPort: parsePortVariable(environment, 'API_PORT', DEFAULT_SERVER_PORT),
    lanHost,
  };
}
