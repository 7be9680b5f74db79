import { EventEmitter, once } from 'node:events';
import { createServer, loadSectionsPayload } from '../src';
import { startServer, stopServer } from '../src/server/lifecycle';
import { parseServerSettings } from '../src/server/settings';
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

describe('settings', () => {
  test('default to 127.0.0.1:3000', () => {
    expect(parseServerSettings({})).toMatchObject({ host: '127.0.0.1', port: 3000 });
  });

  test('come from HOST and PORT', () => {
    const settings = parseServerSettings({ HOST: '0.0.0.0', PORT: '8080' });

    expect(settings).toMatchObject({ host: '0.0.0.0', port: 8080 });
  });

  test.each(['http', '-1', '80.5', '65536'])('reject PORT=%s', (port) => {
    expect(() => parseServerSettings({ PORT: port })).toThrow(
      `PORT must be an integer in [0, 65535], received "${port}"`,
    );
  });
});

test('a port in use gives a message that says what to do', async () => {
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
