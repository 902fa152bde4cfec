import { once } from 'node:events';
import { createServer } from 'node:http';
import { serveKnotyard } from './app';
import { connectDependencies, runCommand } from './config/production';
import { readSettings } from './config/settings';
import { startWorker } from './jobs/worker';

runCommand(async () => {
  const settings = readSettings(process.env);
  const httpServer = createServer();
  const knotyard = await serveKnotyard(
    httpServer,
    connectDependencies(settings),
  );
  const worker = await startWorker(knotyard.context);
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  knotyard.context.logger.info(
    `Listening on ${settings.HOST}:${settings.PORT}`,
  );

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await worker.stop();
  await knotyard.close();
});
