import { maintainJobQueue, queueJob } from '../../services/jobQueue';
import { serverForEachTest } from '../support/server';

const server = serverForEachTest();

/** Queues a job named `key`, then applies the SQL `assignments` to its row. */
const seedJob = async (key, assignments) => {
  await queueJob(
    server.context,
    'mailNotification',
    { notificationId: '1' },
    key,
  );
  await server.sql(
    `update graphile_worker._private_jobs set ${assignments} where key = $1`,
    [`mailNotification:${key}`],
  );
};

const findJobKeys = async condition => {
  const rows = await server.sql(
    `select key from graphile_worker.jobs where ${condition}`,
  );
  return rows.map(({ key }) => key.replace('mailNotification:', ''));
};

afterEach(() => server.sql('delete from graphile_worker._private_jobs'));

test('unlocks the job of a crashed process, and not that of a running one', async () => {
  await seedJob(
    'abandoned',
    "locked_by = 'pool-1', locked_at = now() - interval '2 minutes'",
  );
  await seedJob('running', "locked_by = 'pool-2', locked_at = now()");

  await maintainJobQueue(server.context);

  expect(await findJobKeys('locked_at is null')).toEqual(['abandoned']);
});

test('unlocks a job that was abandoned by the process that runs the sweep', async () => {
  await seedJob(
    'abandoned',
    "locked_by = 'pool-1', locked_at = now() - interval '2 minutes'",
  );
  await seedJob('sweep', "locked_by = 'pool-1', locked_at = now()");

  await maintainJobQueue(server.context);

  expect(await findJobKeys('locked_at is null')).toContain('abandoned');
});

test('caps the delay before a retry at five minutes', async () => {
  await seedJob(
    'failing',
    "attempts = 10, run_at = now() + interval '6 hours'",
  );

  await maintainJobQueue(server.context);

  expect(await findJobKeys("run_at <= now() + interval '5 minutes'")).toEqual([
    'failing',
  ]);
});

test('deletes a job a week after its last attempt', async () => {
  await seedJob(
    'old',
    "attempts = max_attempts, run_at = now() - interval '8 days'",
  );
  await seedJob(
    'recent',
    "attempts = max_attempts, run_at = now() - interval '6 days'",
  );

  await maintainJobQueue(server.context);

  expect(await findJobKeys('true')).toEqual(['recent']);
});
