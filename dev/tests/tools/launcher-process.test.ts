import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { resolvePort } from '../../launcher/ports';

const LOOPBACK_HOST = '127.0.0.1';

let launcher;

function spawnLauncher(settings = {}) {
  launcher = spawn(process.execPath, ['--import', 'tsx', require.resolve('../../launcher/main')], {
    env: {
      ...process.env,
      CI: 'true',
      PREVIEW_PORT: '0',
      API_PORT: '0',
      LAN_HOST: '',
      ...settings,
    },
  });
}

/** Resolves to the ports of both servers once the launcher has printed them. */
async function waitForPorts() {
  let output = '';
  for await (const [chunk] of on(launcher.stdout, 'data')) {
    output += chunk;
    const ports = [...output.matchAll(/http:\/\/[^:]+:(\d+)/g)].map((match) => Number(match[1]));
    if (ports.length >= 2) return ports;
  }
}

afterEach(() => launcher.kill());

test.each(['PREVIEW_PORT', 'API_PORT'])('%s in use prints one line and exits 1', async (name) => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();

  spawnLauncher({ [name]: String(port) });
  const [stderr, [exitCode]] = await Promise.all([text(launcher.stderr), once(launcher, 'exit')]);
  server.close();

  expect({ stderr, exitCode }).toEqual({
    stderr: `Port ${port} is in use: free it, or set ${name} to another port.\n`,
    exitCode: 1,
  });
});

test('SIGTERM frees the ports of both servers', async () => {
  spawnLauncher();
  const ports = await waitForPorts();

  launcher.kill('SIGTERM');
  await once(launcher, 'exit');

  const freePorts = await Promise.all(
    ports.map((port) => resolvePort(LOOPBACK_HOST, port, 'PORT')),
  );
  expect(freePorts).toEqual(ports);
});
