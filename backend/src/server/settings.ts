import { DEFAULT_DATA_DIRECTORY } from '../dataset/data-files';
import { resolveUserPath } from '../input/files';
import { InputError, quoteValue } from '../input/input-error';

const DEFAULT_HOST = '127.0.0.1';
export const DEFAULT_SERVER_PORT = 3000;
const MAX_PORT = 65_535;

export interface ServerSettings {
  host: string;
  port: number;
  dataDirectory: string;
}

/** An empty variable counts as unset. */
export function parseServerSettings(environment: NodeJS.ProcessEnv): ServerSettings {
  return {
    host: environment.HOST || DEFAULT_HOST,
    port: parsePortVariable(environment, 'PORT', DEFAULT_SERVER_PORT),
    dataDirectory: resolveUserPath(environment.SECTIONS_DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY),
  };
}

/** Returns the port in the variable `variableName`, or `defaultPort` when it is unset or empty. */
export function parsePortVariable(
  environment: NodeJS.ProcessEnv,
  variableName: string,
  defaultPort: number,
): number {
  const text = environment[variableName];
  if (!text) return defaultPort;
  if (/^\d+$/.test(text.trim()) && Number(text) <= MAX_PORT) return Number(text);
  throw new InputError(
    `${variableName} must be an integer in [0, ${MAX_PORT}], received ${quoteValue(text)}: correct it, or unset it to use ${defaultPort}`,
  );
}
