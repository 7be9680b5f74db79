import type { FastifyInstance } from 'fastify';
import { describeError, InputError } from '../input/input-error';

/** Below the 10 s after which `docker stop` sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 50;

export async function startServer(
  server: FastifyInstance,
  { host, port }: { host: string; port: number },
): Promise<void> {
  try {
    await server.listen({ host, port });
  } catch (error) {
    throw new InputError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is in use: stop the process that uses it, or set PORT to a free port`
        : `Cannot listen on HOST=${host} PORT=${port} (${describeError(error)}): set HOST to a local address and PORT to a permitted port`,
    );
  }
}

/** Refuses new connections, and gives requests in progress `timeoutMs` to complete. */
export async function stopServer(
  server: FastifyInstance,
  timeoutMs = SHUTDOWN_TIMEOUT_MS,
): Promise<void> {
  // A keep-alive connection that becomes idle after close() would stay open until the timeout.
  const idleTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.server.closeAllConnections(), timeoutMs);
  await server.close();
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
