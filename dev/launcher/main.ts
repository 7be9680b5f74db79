import { InputError } from '@tratta/backend';
import { startDevServers, type DevServers } from './dev-servers';
import { parseLauncherSettings } from './settings';
import { reportCommandError } from './report-command-error';
import { waitForStopRequest } from './stop-request';

async function superviseServers(servers: DevServers): Promise<never> {
  console.log(`Sections server: ${servers.apiUrl}/sections`);
  console.log('Building the preview…');
  await servers.waitUntilReady();
  console.log(`\nTratta is ready at ${servers.previewUrl}\nPress Ctrl-C to stop.\n`);
  await servers.stopPromise;
  throw new InputError('expo start exited: see its output above.');
}

async function runLauncher(): Promise<void> {
  const stopRequestPromise = waitForStopRequest();
  const servers = await startDevServers(parseLauncherSettings(process.env));
  try {
    await Promise.race([superviseServers(servers), stopRequestPromise]);
  } finally {
    await servers.stopServers();
  }
}

runLauncher().catch(reportCommandError);
