import { constants, gzipSync } from 'node:zlib';
import type { SectionsPayload } from '@tratta/core';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import fresh from 'fresh';
import Negotiator from 'negotiator';
import { calculateDigest } from '../dataset/digest';

const REQUEST_TIMEOUT_MS = 30_000;

interface ServerOptions {
  /** Receives one JSON log line per `write`. Nothing is logged without it. */
  logStream?: { write(line: string): void };
}

/** Returns a server for `GET /sections` that is not yet listening. The body is encoded once. */
export function createServer(
  payload: SectionsPayload,
  { logStream }: ServerOptions = {},
): FastifyInstance {
  const body = Buffer.from(JSON.stringify(payload));
  const gzipBody = gzipSync(body, { level: constants.Z_BEST_COMPRESSION });
  const etag = `"${calculateDigest(payload)}"`;

  const server = Fastify({
    logger: logStream ? { stream: logStream, serializers: { req: serializeRequest } } : false,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  server.get('/sections', (request, reply) => {
    // The app keeps the only copy; an HTTP cache on the phone would turn a 304 into a 200.
    reply.headers({ etag, 'cache-control': 'no-store', vary: 'Accept-Encoding' });
    if (matchesEtag(request, etag)) return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    if (!acceptsGzip(request)) return reply.send(body);
    return reply.header('content-encoding', 'gzip').send(gzipBody);
  });

  // Fastify's own handler logs the requested URL.
  server.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ message: 'The only resource is GET /sections' }),
  );

  return server;
}

/** Omits the client address, the URL and every header. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Passes only If-None-Match: `fetch` adds `Cache-Control: no-cache`, which would prevent a 304. */
function matchesEtag(request: FastifyRequest, etag: string): boolean {
  return fresh({ 'if-none-match': request.headers['if-none-match'] }, { etag });
}

function acceptsGzip(request: FastifyRequest): boolean {
  return new Negotiator(request).encoding(['gzip']) === 'gzip';
}
