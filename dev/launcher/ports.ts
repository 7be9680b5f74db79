import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { InputError } from '@tratta/backend';

/** Returns `port`, or an ephemeral port for 0, after checking that `host` can listen on it. */
export async function resolvePort(
  host: string,
  port: number,
  settingName: string,
): Promise<number> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new InputError(`Port ${port} ${cause}: free it, or set ${settingName} to another port.`);
  }
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
