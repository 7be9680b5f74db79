export { loadSectionsPayload } from './dataset/load-sections-payload';
export { InputError } from './input/input-error';
export { createServer } from './server/create-server';
export { DEFAULT_SERVER_PORT, parsePortVariable } from './server/settings';
