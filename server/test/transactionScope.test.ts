import { EventEmitter, once } from 'node:events';
import { statement } from '../db/statement';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

const transactionId = statement('select pg_current_xact_id()::text as id');
const readTransactionId = async () =>
  (await server.context.db.query(transactionId, {}))[0].id;

/** Opens a transaction that reads its id, then again after `resume`. */
const openPausedTransaction = async () => {
  const events = new EventEmitter();
  const finalId = server.context.db.transaction(async () => {
    events.emit('paused', await readTransactionId());
    await once(events, 'resume');
    return readTransactionId();
  });
  const [id] = await once(events, 'paused');
  const resume = () => {
    events.emit('resume');
    return finalId;
  };
  return { id, resume };
};

it('keeps a transaction’s queries in it after another transaction ends', async () => {
  const { id, resume } = await openPausedTransaction();
  await server.context.db.transaction(readTransactionId);

  expect(await resume()).toBe(id);
});

it('keeps a concurrent query out of an open transaction', async () => {
  const { id, resume } = await openPausedTransaction();
  const concurrentId = await readTransactionId();
  await resume();

  expect(concurrentId).not.toBe(id);
});
