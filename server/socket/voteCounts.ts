import type { LiveFrame } from '@knotyard/contract/api/live';
import { LRUCache } from 'lru-cache';

// Counted from the end of a broadcast, so that many sockets can't starve requests.
const COOLDOWN_MS = 50;

type CountFrame = Extract<LiveFrame, { event: 'vote.count' }>;

/**
 * Broadcasts a count at once, unless in a cooldown: then only each target's
 * newest count is sent after it. Counts that arrive out of order are dropped.
 */
export const throttleVoteCounts = (
  broadcast: (frames: CountFrame[]) => void,
): ((frame: CountFrame) => void) => {
  const newestVersions = new LRUCache<string, number>({ max: 10_000 });
  const pendingFrames = new Map<string, CountFrame>();
  let isCoolingDown = false;

  const flush = (): void => {
    isCoolingDown = pendingFrames.size > 0;
    if (isCoolingDown) {
      broadcast([...pendingFrames.values()]);
      pendingFrames.clear();
      setTimeout(flush, COOLDOWN_MS).unref();
    }
  };

  return frame => {
    const { targetType, targetId, voteVersion } = frame.data;
    const target = `${targetType} ${targetId}`;
    if (voteVersion <= (newestVersions.get(target) ?? 0)) {
      return;
    }
    newestVersions.set(target, voteVersion);
    pendingFrames.set(target, frame);
    if (!isCoolingDown) {
      flush();
    }
  };
};
