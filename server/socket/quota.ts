import { type Duplex, finished } from 'node:stream';
import { Refusal } from '../services/refusal';

const RETRY_AFTER_SECONDS = 30;

/** Counts a connection against `who` while it lasts, refusing one too many. */
type Quota = (who: string, connection: Duplex) => void;

export const createQuota = (limit: number): Quota => {
  const held = new Map<string, number>();
  const change = (who: string, by: number): void => {
    const count = (held.get(who) ?? 0) + by;
    if (count > limit) {
      throw new Refusal('rate_limited', 'Too many sockets are open.', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    if (count > 0) {
      held.set(who, count);
    } else {
      held.delete(who);
    }
  };
  return (who, connection) => {
    change(who, 1);
    finished(connection, () => change(who, -1));
  };
};
