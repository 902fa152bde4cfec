import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { resolve } from 'node:path';
import { listen, stopListening } from '@knotyard/dev/listen';
import { createScratchDatabase } from '@knotyard/dev/postgres';
import { startMailbox } from '@knotyard/dev/standIns/mailbox';
import { createRecorder } from '@knotyard/dev/standIns/recorder';
import { build } from 'esbuild';
import express from 'express';
import pg from 'pg';
import { readSettings } from '../../../config/settings';
import { migrate } from '../../../db/migrate';
import { buildOptions } from '../../../scripts/buildOptions';
import { closeContext, openContext } from '../../../services/context';
import { createLogger } from '../../../services/logger';
import { createBuilders } from '../../support/builders';
import { TEST_SOURCE } from '../../support/revenue';
import { spawnServer } from '../../support/serverProcess';
import { startTcpProxy } from './tcpProxy';

const SERVER_DIRECTORY = resolve(__dirname, '../../..');

const proxyDatabase = async databaseUrl => {
  const { host, port } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startTcpProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = proxy.address;
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
};

const proxyService = async serviceUrl => {
  const { protocol, hostname, port } = new URL(serviceUrl);
  const proxy = await startTcpProxy({ host: hostname, port });
  return { ...proxy, url: `${protocol}//${proxy.address}` };
};

const createPushRelay = pushes =>
  createServer(
    express().use(express.json(), ({ body }, response) => {
      pushes.push(body);
      response.end();
    }),
  );

/**
 * A new database, an SMTP server and a push relay, which server processes reach
 * through `proxies`. `context` and the builders use the database directly.
 */
const startCluster = async buildDirectory => {
  const database = await createScratchDatabase();
  await migrate(database.url);
  const mail = createRecorder();
  const mailbox = await startMailbox(mail);
  const pushes = [];
  const pushRelay = createPushRelay(pushes);
  const proxies = {
    database: await proxyDatabase(database.url),
    smtp: await proxyService(mailbox.smtpUrl),
    pushRelay: await proxyService(`http://${await listen(pushRelay)}`),
  };
  const env = {
    DATABASE_URL: proxies.database.url,
    SMTP_URL: proxies.smtp.url,
    PUSH_RELAY_URL: proxies.pushRelay.url,
    PORT: '0',
    PUBLIC_URL: 'https://knotyard.example',
    APP_SECRET: 'a secret that only these tests know',
    MAIL_FROM: 'hello@knotyard.example',
    BILLING_SOURCES: JSON.stringify([TEST_SOURCE]),
  };
  const context = openContext({
    settings: readSettings({ ...env, DATABASE_URL: database.url }),
    clock: () => new Date(),
    logger: createLogger('silent', process.stdout),
    mailer: mail,
  });
  const processes = [];

  return {
    ...createBuilders({ context }),
    context,
    proxies,
    mails: mail.sent,
    pushes,
    startServer: async (envOverrides = {}) => {
      const server = spawnServer(process.execPath, ['index.js'], {
        cwd: buildDirectory,
        env: { ...env, ...envOverrides },
      });
      processes.push(server);
      return { ...server, url: await server.waitForUrl() };
    },
    stop: async () => {
      await Promise.all(processes.map(({ kill }) => kill('SIGKILL')));
      Object.values(proxies).forEach(proxy => proxy.stop());
      await Promise.all([
        closeContext(context),
        mailbox.close(),
        stopListening(pushRelay),
      ]);
      await database.drop();
    },
  };
};

/** Builds the server once, and gives each test in the file a new cluster. */
export const setUpCluster = () => {
  const cluster = {};
  // Inside the workspace, where the bundle can resolve node_modules.
  const buildDirectory = resolve(SERVER_DIRECTORY, 'test/dist', randomUUID());

  beforeAll(() =>
    build({
      ...buildOptions,
      absWorkingDir: SERVER_DIRECTORY,
      outdir: buildDirectory,
    }),
  );
  beforeEach(async () => {
    Object.assign(cluster, await startCluster(buildDirectory));
  });
  afterEach(() => cluster.stop());
  afterAll(() => rm(buildDirectory, { recursive: true }));

  return cluster;
};
