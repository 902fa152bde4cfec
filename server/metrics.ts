import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { API_ROOT } from '@knotyard/contract/endpoint';
import express, { type Request } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { Context } from './services/context';
import { readBacklog } from './services/jobQueue';

const requestDuration = new Histogram({
  name: 'knotyard_request_duration_seconds',
  help: 'Time from the request headers to the end of the response',
  labelNames: ['method', 'route', 'status'],
  buckets: [0.002, 0.01, 0.025, 0.1, 0.25, 1, 5],
});
const liveSockets = new Gauge({
  name: 'knotyard_live_sockets',
  help: 'Open WebSocket connections in this process',
});
const databaseUp = new Gauge({
  name: 'knotyard_database_up',
  help: '1 if the database is reachable, otherwise 0',
});
const jobsDue = new Gauge({
  name: 'knotyard_jobs_due',
  help: 'Jobs that are due and not yet locked by a worker',
});
const jobsFailing = new Gauge({
  name: 'knotyard_jobs_failing',
  help: 'Jobs that have failed and will be retried',
});

const instrumentHttpServer = (httpServer: Server): void => {
  httpServer.prependListener('request', (request, response) => {
    const prefix = request.url?.startsWith(API_ROOT) ? API_ROOT : '';
    const stopTimer = requestDuration.startTimer({ method: request.method });
    response.once('finish', () => {
      // The route pattern, not the path, which has unbounded cardinality.
      const pattern = (request as Request).route?.path ?? '/{*path}';
      stopTimer({ route: prefix + pattern, status: response.statusCode });
    });
  });
  httpServer.on('upgrade', (_, socket) => {
    liveSockets.inc();
    socket.once('close', () => liveSockets.dec());
  });
};

const updateDatabaseGauges = async (context: Context): Promise<void> => {
  const backlog = await readBacklog(context).catch(() => undefined);
  databaseUp.set(backlog ? 1 : 0);
  jobsDue.set(backlog?.due ?? NaN);
  jobsFailing.set(backlog?.failing ?? NaN);
};

/** Serves Prometheus metrics for `httpServer` on `METRICS_PORT`, if it is set. */
export const serveMetrics = async (
  httpServer: Server,
  context: Context,
): Promise<Server | undefined> => {
  const { METRICS_PORT, METRICS_HOST } = context.settings;
  if (METRICS_PORT === undefined) {
    return undefined;
  }
  collectDefaultMetrics();
  instrumentHttpServer(httpServer);

  const app = express().get('/metrics', async (_, response) => {
    await updateDatabaseGauges(context);
    response.type(register.contentType).end(await register.metrics());
  });
  const metricsServer = createServer(app);
  await once(metricsServer.listen(METRICS_PORT, METRICS_HOST), 'listening');
  const { port } = metricsServer.address() as AddressInfo;
  context.logger.info(`Serving metrics on ${METRICS_HOST}:${port}`);
  return metricsServer;
};
