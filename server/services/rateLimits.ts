import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { Refusal } from './refusal';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

// How many in how many seconds. A network address may be a whole office.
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
  posts: { points: 120, duration: HOUR },
  reports: { points: 30, duration: HOUR },
  exports: { points: 10, duration: HOUR },
};

export interface RateLimiter {
  /** Counts one use by `who` across all processes, refusing one too many. */
  spend(limit: keyof typeof RATE_LIMITS, who: string): Promise<void>;
}

export const createRateLimiter = ({ sidePool }: Database): RateLimiter => ({
  spend: async (limit, who) => {
    const limiter = new RateLimiterPostgres({
      ...RATE_LIMITS[limit],
      keyPrefix: limit,
      storeClient: sidePool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
    try {
      await limiter.consume(who);
    } catch (outcome) {
      if (outcome instanceof RateLimiterRes) {
        throw new Refusal('rate_limited', 'That’s too many in a short time.', {
          retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000),
        });
      }
      throw outcome;
    }
  },
});
