import { isIPv4 } from 'node:net';
import { SetupError } from './setup-error';

const DEFAULT_PREVIEW_PORT = 8081;
const DEFAULT_API_PORT = 3000;
const MAX_PORT = 65_535;

export interface LauncherSettings {
  /** 0 selects an ephemeral port. */
  previewPort: number;
  apiPort: number;
  /** This computer's address on the local network. Without it both servers use loopback only. */
  lanHost?: string;
}

type Environment = Record<string, string | undefined>;

function parsePort(environment: Environment, name: string, defaultPort: number): number {
  const value = environment[name];
  if (!value) return defaultPort;
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT) {
    throw new SetupError(`${name} must be an integer in [0, ${MAX_PORT}], received "${value}"`);
  }
  return Number(value);
}

export function parseSettings(environment: Environment): LauncherSettings {
  const lanHost = environment.LAN_HOST || undefined;
  if (lanHost && !isIPv4(lanHost)) {
    throw new SetupError(`LAN_HOST must be this computer's IPv4 address, received "${lanHost}"`);
  }
  return {
    previewPort: parsePort(environment, 'PREVIEW_PORT', DEFAULT_PREVIEW_PORT),
    apiPort: parsePort(environment, 'API_PORT', DEFAULT_API_PORT),
    lanHost,
  };
}
