import { addJob } from '../db/queries/jobQueue';
import type { Context } from './context';

export interface JobPayloads {
  refreshRevenue: { productId: string };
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
