import { setTimeout as pause } from 'node:timers/promises';
import type {
  LiveData,
  LiveEventName,
  LiveFrame,
} from '@knotyard/contract/api/live';
import type { Logger } from 'pino';
import { sendInPieces } from '../../db/channels';
import type { Database } from '../../db/database';

export const LIVE_CHANNEL = 'live';

// Each NOTIFY takes a database-wide lock, so a burst of events shares one.
const GATHER_MS = 20;
const RETRY_MS = 1_000;

/** A frame on its way to the sockets of `userId`, or of everyone. */
export interface Delivery {
  frame: LiveFrame;
  userId?: string;
}

export interface LiveBus {
  /** Goes out after the open transaction commits: to `userId`, or everyone. */
  publish<Name extends LiveEventName>(
    event: Name,
    data: LiveData<Name>,
    userId?: string,
  ): void;
  /** Sends what is still waiting, if the database is there to take it. */
  close(): Promise<void>;
}

export const createLiveBus = (db: Database, logger: Logger): LiveBus => {
  const waiting: Delivery[] = [];
  let sending = Promise.resolve();
  let isClosing = false;

  const sendWaiting = async (): Promise<void> => {
    while (waiting.length > 0) {
      const count = waiting.length;
      try {
        await sendInPieces(db.sidePool, LIVE_CHANNEL, JSON.stringify(waiting));
        await pause(GATHER_MS);
        waiting.splice(0, count);
      } catch (err) {
        logger.warn({ err }, 'Live events are waiting for the database');
        if (isClosing) {
          return;
        }
        await pause(RETRY_MS);
      }
    }
  };

  return {
    publish: (event, data, userId) =>
      db.afterCommit(() => {
        const isIdle = waiting.length === 0;
        waiting.push({ frame: { event, data } as LiveFrame, userId });
        if (isIdle) {
          sending = sendWaiting();
        }
      }),
    close: () => {
      isClosing = true;
      return sending;
    },
  };
};
