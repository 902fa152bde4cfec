import { EventEmitter } from 'node:events';
import type { LiveData, LiveEventName } from '@knotyard/contract/api/live';
import type { Database } from '../../db/database';

export interface LiveBus {
  /** Goes out after the open transaction commits: to `userId`, or everyone. */
  publish<Name extends LiveEventName>(
    event: Name,
    data: LiveData<Name>,
    userId?: string,
  ): void;
}

export const createLiveBus = (db: Database): LiveBus => {
  const emitter = new EventEmitter();
  return {
    publish: (event, data, userId) =>
      db.afterCommit(() => emitter.emit('frame', { event, data }, userId)),
  };
};
