import {
  addJob,
  addJobSoon,
  addUnhurriedJobs,
  type Backlog,
  backlog,
  deleteSpentJobs,
  hastenRetries,
  unlockAbandonedJobs,
} from '../db/queries/jobQueue';
import type { Context } from './context';

export interface JobPayloads {
  refreshRevenue: { productId: string };
  /** Queued by the database's own triggers. */
  refreshStackFigures: object;
  mailNotification: { notificationId: string };
  pushNotification: { notificationId: string; deviceId: string };
}

/**
 * Queues a job with the open transaction, to be retried until it succeeds.
 * Waiting jobs of one name and `key` run once.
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

/** Queues a job for the next whole second, so that a burst of calls is one run. */
export const queueJobSoon = async <Name extends keyof JobPayloads>(
  { db }: Context,
  name: Name,
  payload: JobPayloads[Name],
  waitMs = 0,
): Promise<void> => {
  await db.query(addJobSoon, {
    name,
    payload: JSON.stringify(payload),
    waitMs,
  });
};

/** Queues jobs that run only while no other is waiting. */
export const queueUnhurriedJobs = async <Name extends keyof JobPayloads>(
  { db }: Context,
  name: Name,
  payloads: JobPayloads[Name][],
): Promise<void> => {
  await db.query(addUnhurriedJobs, {
    name,
    payloads: JSON.stringify(payloads),
  });
};

/** Frees the jobs of a process that died, and keeps retries coming. */
export const tendJobQueue = async ({ db }: Context): Promise<void> => {
  await db.query(unlockAbandonedJobs, {});
  await db.query(hastenRetries, {});
  await db.query(deleteSpentJobs, {});
};

export const readBacklog = async ({
  db,
}: Context): Promise<Backlog | undefined> => (await db.query(backlog, {}))[0];
