import { once } from 'node:events';
import { startDevServers, type DevServers } from './dev-servers';
import { parseSettings } from './settings';
import { reportCommandError, SetupError } from './setup-error';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

async function superviseServers(servers: DevServers): Promise<never> {
  console.log(`Sections server: ${servers.apiUrl}/sections`);
  console.log('Building the preview…');
  await servers.waitUntilReady();
  console.log(`\nTratta is ready at ${servers.previewUrl}\nPress Ctrl-C to stop.\n`);
  await servers.stopped;
  throw new SetupError('expo start exited: see its output above.');
}

async function runLauncher(): Promise<void> {
  const stopSignals = STOP_SIGNALS.map((signal) => once(process, signal));
  const servers = await startDevServers(parseSettings(process.env));
  try {
    await Promise.race([superviseServers(servers), ...stopSignals]);
  } finally {
    await servers.stopServers();
  }
}

runLauncher().catch(reportCommandError);
