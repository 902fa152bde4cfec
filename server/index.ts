import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serveKnotyard } from './app';
import {
  handleConnectionRejections,
  waitForShutdownSignal,
} from './config/lifecycle';
import { connectDependencies, runCommand } from './config/production';
import { readSettings } from './config/settings';
import { createHttpServer } from './httpServer';
import { startWorker } from './jobs/worker';
import { serveMetrics } from './metrics';

runCommand(async () => {
  const settings = readSettings(process.env);
  const dependencies = await connectDependencies(settings);

  const httpServer = createHttpServer();
  const { context, close } = await serveKnotyard(httpServer, dependencies);
  handleConnectionRejections(context.logger);
  const worker = await startWorker(context);
  const metricsServer = await serveMetrics(httpServer, context);
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  context.logger.info(`Listening on ${settings.HOST}:${port}`);

  await waitForShutdownSignal(context.logger);
  metricsServer?.close();
  await worker.stop();
  await close();
});
