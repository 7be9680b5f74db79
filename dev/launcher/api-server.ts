import cors from '@fastify/cors';
import { createServer, loadSectionsPayload } from '@tratta/backend';

/** Starts the real backend. Only the preview needs CORS, so it is added here. */
export async function startApiServer(
  host: string,
  port: number,
): Promise<ReturnType<typeof createServer>> {
  const server = createServer(loadSectionsPayload());
  await server.register(cors, { exposedHeaders: ['etag'] });
  await server.listen({ host, port });
  return server;
}
