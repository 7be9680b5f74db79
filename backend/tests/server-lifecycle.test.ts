import { EventEmitter, once } from 'node:events';
import { createServer, loadSectionsPayload } from '../src';
import { startServer, stopServer } from '../src/server/lifecycle';
import { createDataDirectory, createRow } from './support/dataset';

const payload = loadSectionsPayload(createDataDirectory([createRow()]));
const host = '127.0.0.1';

/** Starts a server with one request in progress, which continues on `resumeRequest()`. */
async function startSuspendedRequest() {
  const server = createServer(payload);
  const events = new EventEmitter();
  server.addHook('onRequest', (_request, _reply, done) => void events.emit('request', done));
  await startServer(server, { host, port: 0 });
  const responsePromise = fetch(`${server.listeningOrigin}/sections`);
  const [resumeRequest] = await once(events, 'request');
  return { server, responsePromise, resumeRequest };
}

test('a port in use is rejected with an error that names PORT', async () => {
  const firstServer = createServer(payload);
  await startServer(firstServer, { host, port: 0 });
  const { port } = firstServer.server.address();

  const startPromise = startServer(createServer(payload), { host, port });

  await expect(startPromise.finally(() => firstServer.close())).rejects.toThrow(
    `Port ${port} on 127.0.0.1 is in use: stop the process that uses it, or set PORT to a free port`,
  );
});

describe('a request in progress at shutdown', () => {
  test('receives the whole payload', async () => {
    const { server, responsePromise, resumeRequest } = await startSuspendedRequest();

    const stopPromise = stopServer(server);
    while (server.server.listening) await new Promise(setImmediate);
    resumeRequest();

    expect(await (await responsePromise).json()).toEqual(payload);
    await stopPromise;
  });

  test('is disconnected at the shutdown timeout', async () => {
    const { server, responsePromise } = await startSuspendedRequest();

    const stopPromise = stopServer(server, 0);

    await expect(responsePromise).rejects.toThrow('fetch failed');
    await stopPromise;
  });
});
