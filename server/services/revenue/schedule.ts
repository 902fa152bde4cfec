import { min } from 'date-fns/min';
import { claimDueRefreshes, scheduleRefresh } from '../../db/queries/revenue';
import type { Context } from '../context';
import { queueThrottledJob, queueLowPriorityJobs } from '../jobQueue';

const BETWEEN_SWEEPS_MS = 60_000;
const BATCH_SIZE = 2_000;

/** Has a product refreshed at the first of `changes` that is still to come. */
export const planNextRefresh = async (
  context: Context,
  productId: string,
  now: Date,
  changes: Date[],
): Promise<void> => {
  const dueAt = min(changes.filter(change => change > now));
  await context.db.query(scheduleRefresh, { productId, dueAt });

  // A source whose clock is a little fast shouldn't have to wait for the sweep.
  const waitMs = dueAt.getTime() - now.getTime();
  if (waitMs < BETWEEN_SWEEPS_MS) {
    await queueThrottledJob(context, 'refreshRevenue', { productId }, waitMs);
  }
};

/** When a month turns every verified product is due, so these jobs give way. */
export const queueDueRefreshes = async (context: Context): Promise<void> => {
  const { db } = context;
  const queued = await db.transaction(async () => {
    const due = await db.query(claimDueRefreshes, { limit: BATCH_SIZE });
    if (due.length > 0) {
      await queueLowPriorityJobs(context, 'refreshRevenue', due);
    }
    return due.length;
  });
  if (queued === BATCH_SIZE) {
    await queueDueRefreshes(context);
  }
};
