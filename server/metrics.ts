import { once } from 'node:events';
import type { Server } from 'node:http';
import { API_ROOT } from '@knotyard/contract/endpoint';
import express, { type Request } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { createHttpServer } from './httpServer';
import type { Context } from './services/context';
import { readBacklog } from './services/jobQueue';

const measureTraffic = (httpServer: Server, registers: Registry[]): void => {
  const durations = new Histogram({
    name: 'knotyard_request_duration_seconds',
    help: 'Time from a request’s headers to the end of its answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.01, 0.025, 0.1, 0.25, 1, 5],
    registers,
  });
  httpServer.prependListener('request', (request, response) => {
    const root = request.url?.startsWith(API_ROOT) ? API_ROOT : '';
    const stopTimer = durations.startTimer({ method: request.method });
    response.once('finish', () => {
      // The pattern, since every path that a stranger tries would be a series.
      const pattern = (request as Request).route?.path ?? '/{*path}';
      stopTimer({ route: root + pattern, status: response.statusCode });
    });
  });

  const sockets = new Gauge({
    name: 'knotyard_live_sockets',
    help: 'Sockets open in this process',
    registers,
  });
  httpServer.on('upgrade', (_, connection) => {
    sockets.inc();
    connection.once('close', () => sockets.dec());
  });
};

/** Gives the function that brings the figures up to date. */
const measureDatabase = (
  context: Context,
  registers: Registry[],
): (() => Promise<void>) => {
  const gauge = (name: string, help: string): Gauge =>
    new Gauge({ name: `knotyard_${name}`, help, registers });
  const isUp = gauge('database_up', '1 when the database answers');
  const due = gauge('jobs_due', 'Jobs that are waiting for a worker');
  const failing = gauge('jobs_failing', 'Jobs that will be tried again');

  return async () => {
    const backlog = await readBacklog(context).catch(() => undefined);
    isUp.set(backlog ? 1 : 0);
    due.set(backlog?.due ?? NaN);
    failing.set(backlog?.failing ?? NaN);
  };
};

/** Measures `httpServer`, and serves Prometheus from a port of its own. */
export const serveMetrics = async (
  httpServer: Server,
  context: Context,
): Promise<Server | undefined> => {
  const { METRICS_PORT, METRICS_HOST } = context.settings;
  if (METRICS_PORT === undefined) {
    return undefined;
  }
  const register = new Registry();
  collectDefaultMetrics({ register });
  measureTraffic(httpServer, [register]);
  const askDatabase = measureDatabase(context, [register]);

  const app = express().get('/metrics', async (_, response) => {
    await askDatabase();
    response.type(register.contentType).end(await register.metrics());
  });
  const metricsServer = createHttpServer().on('request', app);
  await once(metricsServer.listen(METRICS_PORT, METRICS_HOST), 'listening');
  return metricsServer;
};
