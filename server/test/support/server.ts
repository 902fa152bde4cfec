import { listen } from '@knotyard/dev/listen';
import { createScratchDatabase, runSql } from '@knotyard/dev/postgres';
import { createSettableClock } from '@knotyard/dev/standIns/clock';
import { createRecorder } from '@knotyard/dev/standIns/recorder';
import { serveKnotyard } from '../../app';
import { readSettings } from '../../config/settings';
import { migrate } from '../../db/migrate';
import { createHttpServer } from '../../httpServer';
import { createLogger } from '../../services/logger';
import { createBuilders } from './builders';
import { TEST_SOURCE } from './revenue';

export const START_OF_TEST = '2026-03-14T12:00:00.000Z';

const emptyTables = async url => {
  const tables = await runSql(
    url,
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'",
  );
  // Far quicker than truncating. Pictures go last, as rows point to them.
  const names = tables.map(({ tablename }) => tablename);
  const deletions = [...names.filter(name => name !== 'pictures'), 'pictures']
    .map(name => `delete from ${name};`)
    .join('');
  await runSql(
    url,
    `${deletions} select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
};

const start = async (databaseUrl, environment, shared) => {
  const httpServer = createHttpServer();
  const url = `http://${await listen(httpServer)}`;
  const { context, close } = await serveKnotyard(httpServer, {
    settings: readSettings({
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: url,
      APP_SECRET: 'a secret that only these tests know',
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'hello@knotyard.example',
      BILLING_SOURCES: JSON.stringify([TEST_SOURCE]),
      ...(await environment(url)),
    }),
    clock: shared.clock.now,
    logger: createLogger('info', {
      write: line => shared.logs.push(JSON.parse(line)),
    }),
    mailer: shared.mail,
    pushSender: shared.pushes,
  });
  return {
    url,
    context,
    close,
    ...shared,
    ...createBuilders({ url, context }),
  };
};

const ERROR_LEVEL = 50;

/**
 * Gives each test of a file a new server on an empty database, with its clock
 * stopped. `environment(url)` adds settings. A logged error fails the test.
 */
export const serverForEachTest = (environment = _url => ({})) => {
  let database;
  let running = [];
  const server = {} as Awaited<ReturnType<typeof start>>;

  beforeAll(async () => {
    database = await createScratchDatabase();
    await migrate(database.url);
  });

  beforeEach(async () => {
    const clock = createSettableClock();
    clock.set(START_OF_TEST);
    const shared = {
      clock,
      mail: createRecorder(),
      pushes: createRecorder(),
      logs: [],
    };
    const startAnother = async () => {
      running.push(await start(database.url, environment, shared));
      return running.at(-1);
    };
    Object.assign(server, await startAnother(), { startAnother });
  });

  afterEach(async () => {
    await Promise.all(running.map(({ close }) => close()));
    running = [];
    await emptyTables(database.url);
    expect(server.logs.filter(({ level }) => level >= ERROR_LEVEL)).toEqual([]);
  });

  afterAll(() => database?.drop());

  return server;
};

/** Every item of a paged list, following its cursors. */
export const allPages = async (list, input = {}) => {
  const { items, nextCursor } = await list(input);
  return nextCursor
    ? [...items, ...(await allPages(list, { ...input, cursor: nextCursor }))]
    : items;
};
