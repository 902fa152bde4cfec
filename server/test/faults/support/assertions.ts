import { KNOTS_FOR } from '@knotyard/contract/knots';
import { maintainJobQueue } from '../../../services/jobQueue';
import { waitUntil } from '../../support/waitUntil';
import { SUBSCRIPTION_CENTS } from './load';

/** Waits for the servers' workers, with lock timeouts and backoff running 20x faster. */
export const waitForEmptyJobQueue = ({ context }) =>
  waitUntil(async () => {
    // A job that was replaced while it was locked remains, with no attempts left.
    const { rowCount } = await context.db.sidePool.query(
      'select from graphile_worker.jobs where attempts < max_attempts',
    );
    await context.db.sidePool.query(`
      update graphile_worker._private_jobs
      set run_at = run_at - interval '1 second', locked_at = locked_at - interval '1 second'`);
    await maintainJobQueue(context);
    return rowCount === 0;
  });

export const expectWritesStoredOnce = async (
  { sql },
  { sender },
  acknowledgedIds,
) => {
  const selectIds = async (query, values?) =>
    (await sql(query, values)).map(({ id }) => id).sort();

  expect({
    votes: await selectIds('select user_id as id from votes'),
    messages: await selectIds(
      'select body as id from messages where sender_id = $1',
      [sender.id],
    ),
    notifications: await selectIds(
      'select detail as id from notifications where actor_id = $1',
      [sender.id],
    ),
    billingEvents: await selectIds(
      "select subject as id from billing_events where type = 'subscription.changed'",
    ),
  }).toEqual({
    votes: acknowledgedIds.votes.toSorted(),
    messages: acknowledgedIds.messages.toSorted(),
    notifications: acknowledgedIds.messages.toSorted(),
    billingEvents: acknowledgedIds.billingEvents.toSorted(),
  });
};

export const expectCountersToMatch = async (
  api,
  { product },
  { votes, billingEvents },
) => {
  const { launches, verifiedMrr } = await api.getProduct({ id: product.id });
  const { knots } = await api.getFounder({ id: product.ownerId });

  expect({ upvotes: launches[0].upvotes, knots, verifiedMrr }).toEqual({
    upvotes: votes.length,
    knots: KNOTS_FOR.launch + votes.length * KNOTS_FOR.vote,
    verifiedMrr: billingEvents.length * SUBSCRIPTION_CENTS,
  });
};

/** How many mails and pushes were delivered for each of `messageIds`. */
export const countDeliveries = ({ mails, pushes }, messageIds) =>
  messageIds.flatMap(id => [
    mails.filter(({ text }) => text.includes(id)).length,
    pushes.filter(({ body }) => body === id).length,
  ]);
