import type { Logger } from 'pino';
import { isConnectionError } from '../services/errors';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * graphile-worker does not await the query that completes or fails a job, so a
 * connection error there is an unhandled rejection, which would exit the
 * process. The job stays locked until `maintainJobQueue` unlocks it.
 */
export const handleConnectionRejections = (logger: Logger): void => {
  process.on('unhandledRejection', err => {
    if (!(err instanceof Error && isConnectionError(err))) {
      throw err;
    }
    logger.warn({ err }, 'Database connection lost in a background job');
  });
};

/** Resolves on SIGINT or SIGTERM, and starts the shutdown timeout. */
export const waitForShutdownSignal = async (logger: Logger): Promise<void> => {
  // Not `once`: npm forwards Ctrl-C, so SIGINT arrives twice, and a signal
  // without a listener terminates the process.
  const signal = await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  logger.info(`Received ${signal}, shutting down`);
  setTimeout(() => {
    logger.error(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
};
