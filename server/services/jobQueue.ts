import {
  addJob,
  addThrottledJob,
  addLowPriorityJobs,
  type Backlog,
  countBacklog,
  deleteExhaustedJobs,
  capRetryDelays,
  unlockAbandonedJobs,
} from '../db/queries/jobQueue';
import type { Context } from './context';

export interface JobPayloads {
  refreshRevenue: { productId: string };
  /** Queued by the database's own triggers. */
  refreshStackFigures: object;
  mailNotification: { notificationId: string };
  mailReport: { reportId: string; email: string };
  pushNotification: { notificationId: string; deviceId: string };
}

/**
 * Queues a job in the current transaction; it is retried until it succeeds.
 * Pending jobs with the same `name` and `key` are deduplicated.
 */
export const queueJob = async <Name extends keyof JobPayloads>(
  { db }: Context,
  name: Name,
  payload: JobPayloads[Name],
  key?: string,
): Promise<void> => {
  await db.query(addJob, {
    name,
    payload: JSON.stringify(payload),
    key: key && `${name}:${key}`,
  });
};

/** Queues at most one job per second and payload, due after `delayMs`. */
export const queueThrottledJob = async <Name extends keyof JobPayloads>(
  { db }: Context,
  name: Name,
  payload: JobPayloads[Name],
  delayMs = 0,
): Promise<void> => {
  await db.query(addThrottledJob, {
    name,
    payload: JSON.stringify(payload),
    delayMs,
  });
};

/** Queues jobs that run only when no default-priority job is due. */
export const queueLowPriorityJobs = async <Name extends keyof JobPayloads>(
  { db }: Context,
  name: Name,
  payloads: JobPayloads[Name][],
): Promise<void> => {
  await db.query(addLowPriorityJobs, {
    name,
    payloads: JSON.stringify(payloads),
  });
};

/** Unlocks abandoned jobs, caps backoff and prunes dead jobs. */
export const maintainJobQueue = async ({ db }: Context): Promise<void> => {
  await db.query(unlockAbandonedJobs, {});
  await db.query(capRetryDelays, {});
  await db.query(deleteExhaustedJobs, {});
};

export const readBacklog = async ({
  db,
}: Context): Promise<Backlog | undefined> =>
  (await db.query(countBacklog, {}))[0];
