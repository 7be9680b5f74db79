import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

const servers = [];

// axios would otherwise send loopback requests through a configured HTTP proxy.
process.env.no_proxy = '127.0.0.1';

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Serves `handleRequest` on an ephemeral port until the end of the test, and returns its URL. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** Sends one request to a Fastify `server`. Unlike `fetch`, it adds no header and decodes nothing. */
export async function sendRequest(server, options = {}) {
  await server.ready();
  const url = await startLoopbackServer(server.routing);
  const [response] = await once(request(url, { path: '/sections', ...options }).end(), 'response');
  const { statusCode, headers } = response;
  return { statusCode, headers, body: await buffer(response) };
}
