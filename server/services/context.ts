import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import { type Database, openDatabase } from '../db/database';
import { type Batcher, createBatcher } from './batcher';
import { createLiveBus, type LiveBus } from './live/liveBus';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './notifications/pushSender';
import { createRateLimiter, type RateLimiter } from './rateLimits';

/** What an entry point hands to the server. */
export interface Dependencies {
  settings: Settings;
  clock: () => Date;
  logger: Logger;
  mailer: Mailer;
  pushSender?: PushSender;
}

/** The first argument of every service. */
export interface Context extends Dependencies {
  db: Database;
  batcher: Batcher;
  live: LiveBus;
  rateLimiter: RateLimiter;
}

export const openContext = (dependencies: Dependencies): Context => {
  const { settings, clock, logger } = dependencies;
  const db = openDatabase({
    url: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    clock,
    onConnectionError: err => logger.warn({ err }, 'Database connection lost'),
  });
  return {
    ...dependencies,
    db,
    batcher: createBatcher(),
    live: createLiveBus(db, logger),
    rateLimiter: createRateLimiter(db),
  };
};

export const closeContext = async ({ db, live }: Context): Promise<void> => {
  await live.close();
  await db.close();
};
