import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { Refusal } from './refusal';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

// `points` requests per `duration` seconds. The per-IP limits are high because
// a whole office can share one address.
export const RATE_LIMITS = {
  codesForEmail: { points: 10, duration: HOUR },
  codesFromAddress: { points: 300, duration: HOUR },
  signInsFromAddress: { points: 1000, duration: HOUR },
  viewsFromAddress: { points: 1200, duration: MINUTE },
  votes: { points: 240, duration: MINUTE },
  messages: { points: 120, duration: MINUTE },
  tickets: { points: 120, duration: MINUTE },
  newConversations: { points: 30, duration: HOUR },
  newListings: { points: 30, duration: HOUR },
  pictures: { points: 60, duration: HOUR },
  posts: { points: 120, duration: HOUR },
  reports: { points: 30, duration: HOUR },
  exports: { points: 10, duration: HOUR },
};

type LimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts a request for `key` across all processes; throws over the limit. */
  consume(limit: LimitName, key: string): Promise<void>;
}

export const createRateLimiter = (db: Database): RateLimiter => {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: { query: db.queryPipelined },
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]),
  ) as Record<LimitName, RateLimiterPostgres>;

  return {
    consume: async (limit, key) => {
      try {
        await limiters[limit].consume(key);
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new Refusal(
            'rate_limited',
            'That’s too many in a short time.',
            {
              retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
            },
          );
        }
        throw rejection;
      }
    },
  };
};
