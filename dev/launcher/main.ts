import { startDevServers, type DevServers } from './dev-servers';
import { parseSettings } from './settings';
import { reportCommandError, SetupError } from './setup-error';
import { waitForStopRequest } from './stop-request';

async function superviseServers(servers: DevServers): Promise<never> {
  console.log(`Sections server: ${servers.apiUrl}/sections`);
  console.log('Building the preview…');
  await servers.waitUntilReady();
  console.log(`\nTratta is ready at ${servers.previewUrl}\nPress Ctrl-C to stop.\n`);
  await servers.stopped;
  throw new SetupError('expo start exited: see its output above.');
}

async function runLauncher(): Promise<void> {
  const stopRequest = waitForStopRequest();
  const servers = await startDevServers(parseSettings(process.env));
  try {
    await Promise.race([superviseServers(servers), stopRequest]);
  } finally {
    await servers.stopServers();
  }
}

runLauncher().catch(reportCommandError);
