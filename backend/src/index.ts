export { ERROR_EXIT_CODE, runCommand } from './commands/run-command';
export { loadSectionsPayload } from './dataset/load-sections-payload';
export { readTextFile, resolveUserPath } from './input/files';
export { describeError, InputError, quoteValue } from './input/input-error';
export { parseJson } from './input/json';
export { createServer } from './server/create-server';
export { DEFAULT_SERVER_PORT, parsePortVariable } from './server/settings';
