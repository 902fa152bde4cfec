import type { VoteTarget } from '@knotyard/contract/api/votes';
import { setVote } from '@knotyard/server/services/votes';
import { shuffled } from '../../seededRandom';
import type { SeedState } from '../seedContext';

/** Casts `count` votes on `target`, dated by the server's clock. */
export const addVotes = async (
  { context, voterIds }: SeedState,
  target: VoteTarget,
  count: number,
): Promise<void> => {
  const voters = shuffled(voterIds, JSON.stringify(target)).slice(0, count);
  await Promise.all(
    voters.map(userId => setVote(context, userId, target, true)),
  );
};
