import { inspect } from 'node:util';
import { config } from 'dotenv';
import { requireMigrated } from '../db/migrate';
import type { Dependencies } from '../services/context';
import { createLogger } from '../services/logger';
import { createSmtpMailer } from '../services/mail/mailer';
import { createPushRelay } from '../services/notifications/pushSender';
import type { Settings } from './settings';

/** The production dependencies. Rejects if the database has a pending migration. */
export const connectDependencies = async (
  settings: Settings,
): Promise<Dependencies> => {
  await requireMigrated(settings.DATABASE_URL);
  return {
    settings,
    clock: () => new Date(),
    logger: createLogger(),
    mailer: createSmtpMailer(settings),
    pushSender: settings.PUSH_RELAY_URL
      ? createPushRelay(settings.PUSH_RELAY_URL)
      : undefined,
  };
};

/** Runs a command with `.env` loaded; a failure is told plainly and exits 1. */
export const runCommand = (command: () => Promise<void>): void => {
  config({ quiet: true });
  command().catch((error: Error) => {
    // Exiting at once would cut a long message short in a pipe.
    process.stderr.write(`${error.message || inspect(error)}\n`, () =>
      process.exit(1),
    );
  });
};
