import { receiveEvent } from '../../services/revenue/events';
import { raceWithTransaction } from '../support/concurrency';
import {
  linkedProductForEachTest,
  subscribed,
  synced,
  TEST_SOURCE,
} from '../support/revenue';
import { serverForEachTest, START_OF_TEST } from '../support/server';

const server = serverForEachTest();
const source = linkedProductForEachTest(server);

const sendSubscription = () =>
  source.send(subscribed('a', '2026-01-10T00:00:00Z', 900));

const listRefreshJobs = () =>
  server.sql(
    "select from graphile_worker.jobs where task_identifier = 'refreshRevenue'",
  );

it('queues no refresh for an event before the first sync', async () => {
  expect((await sendSubscription()).status).toBe(200);
  expect(await listRefreshJobs()).toHaveLength(0);
});

it('queues its own refresh for an event that races with the first sync', async () => {
  const sync = { ...synced(START_OF_TEST), webhookId: 'sync' };
  await raceWithTransaction(
    server,
    () => receiveEvent(server.context, TEST_SOURCE.id, sync),
    sendSubscription,
  );

  expect(await listRefreshJobs()).toHaveLength(2);
});
