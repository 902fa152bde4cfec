import { statement } from '../db/statement';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

const quotient = statement('select 60 / $divisor::integer');
const backendPid = statement('select pg_backend_pid()');
const terminateOwnBackend = statement(
  'select pg_terminate_backend(pg_backend_pid()), pg_sleep(5)',
);

const readQuotient = divisor => server.context.db.read(quotient, { divisor });
const readBackendPid = () => server.context.db.read(backendPid, {});

it('sends concurrent reads over one connection', async () => {
  const pids = await Promise.all([readBackendPid(), readBackendPid()]);

  expect(pids[0]).toBe(pids[1]);
});

it('returns each concurrent read its own result, across batches', async () => {
  const divisors = Array.from({ length: 100 }, (_, index) => index + 1);

  expect(await Promise.all(divisors.map(readQuotient))).toEqual(
    divisors.map(divisor => String(Math.floor(60 / divisor))),
  );
});

it('rejects only the read that failed', async () => {
  expect(await Promise.allSettled([2, 0, 3].map(readQuotient))).toMatchObject([
    { value: '30' },
    { reason: { message: 'division by zero' } },
    { value: '20' },
  ]);
});

it('rejects the rest of a batch when its connection is lost', async () => {
  const outcomes = await Promise.allSettled([
    server.context.db.read(terminateOwnBackend, {}),
    readQuotient(2),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual([
    'rejected',
    'rejected',
  ]);
});

it('reads over a new connection after one is lost', async () => {
  await Promise.allSettled([server.context.db.read(terminateOwnBackend, {})]);

  expect(await readQuotient(2)).toBe('30');
});
