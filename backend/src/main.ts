import { runCommand } from './commands/run-command';
import { loadSectionsPayload } from './dataset/load-sections-payload';
import { createServer } from './server/create-server';
import { startServer, stopServer } from './server/lifecycle';
import { parseServerSettings } from './server/settings';

void runCommand(async () => {
  const settings = parseServerSettings(process.env);
  const payload = loadSectionsPayload(settings.dataDirectory);
  const server = createServer(payload, { logStream: process.stdout });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      void stopServer(server);
    });
  }

  await startServer(server, settings);
  server.log.info(
    { version: payload.version, sectionCount: payload.sections.length },
    'Serving sections',
  );
});
