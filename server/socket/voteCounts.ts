import type { LiveFrame } from '@knotyard/contract/api/live';
import { LRUCache } from 'lru-cache';

const BROADCAST_EVERY_MS = 250;

type CountFrame = Extract<LiveFrame, { event: 'vote.count' }>;

/**
 * Passes a lone count on at once, and a burst at intervals with only the newest
 * count of each target. Processes race, so a count may come after a newer one.
 */
export const gatherVoteCounts = (
  broadcast: (frames: CountFrame[]) => void,
): ((frame: CountFrame) => void) => {
  const newestVersions = new LRUCache<string, number>({ max: 10_000 });
  const waiting = new Map<string, CountFrame>();
  let isResting = false;

  const flush = (): void => {
    isResting = waiting.size > 0;
    if (isResting) {
      setTimeout(flush, BROADCAST_EVERY_MS).unref();
      broadcast([...waiting.values()]);
      waiting.clear();
    }
  };

  return frame => {
    const { targetType, targetId, voteVersion } = frame.data;
    const target = `${targetType} ${targetId}`;
    if (voteVersion <= (newestVersions.get(target) ?? 0)) {
      return;
    }
    newestVersions.set(target, voteVersion);
    waiting.set(target, frame);
    if (!isResting) {
      flush();
    }
  };
};
