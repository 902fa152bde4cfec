import type { Logger } from 'pino';
import { isOutage } from '../services/failures';

const SHUTDOWN_DEADLINE_MS = 20_000;

/**
 * graphile-worker doesn't await the statement that releases a job, so losing
 * the database just then would end the process. A sweep frees that job.
 */
export const outliveOutages = (logger: Logger): void => {
  process.on('unhandledRejection', err => {
    if (!(err instanceof Error && isOutage(err))) {
      throw err;
    }
    logger.warn({ err }, 'Background work lost the database');
  });
};

/** Waits for SIGINT or SIGTERM, and then sets the process a deadline. */
export const untilToldToStop = async (logger: Logger): Promise<void> => {
  // Not `once`: under npm a Ctrl-C arrives twice, and the second would kill.
  const signal = await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  logger.info(`Stopping on ${signal}`);
  setTimeout(() => {
    logger.error('Stopped with work unfinished');
    process.exit(1);
  }, SHUTDOWN_DEADLINE_MS).unref();
};
