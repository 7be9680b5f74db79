import { DEFAULT_DATA_DIRECTORY } from '../dataset/data-files';
import { resolveUserPath } from '../input/files';
import { InputError, quoteValue } from '../input/input-error';

const DEFAULT_HOST = '127.0.0.1';
const DEFAULT_PORT = 3000;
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
    port: environment.PORT ? parsePort(environment.PORT) : DEFAULT_PORT,
    dataDirectory: resolveUserPath(environment.SECTIONS_DATA_DIRECTORY || DEFAULT_DATA_DIRECTORY),
  };
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text.trim()) && Number(text) <= MAX_PORT) return Number(text);
  throw new InputError(
    `PORT must be an integer in [0, ${MAX_PORT}], received ${quoteValue(text)}: correct it, or unset it to use ${DEFAULT_PORT}`,
  );
}
