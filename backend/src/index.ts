export { loadSectionsPayload } from './dataset/load-sections-payload';
export { createServer } from './server/create-server';
