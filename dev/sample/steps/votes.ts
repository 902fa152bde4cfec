import type { VoteTarget } from '@knotyard/contract/api/votes';
import { setVote } from '@knotyard/server/services/votes';
import { shuffled } from '../../seededRandom';
import type { Scene } from '../stage';

/** That many of the crowd upvote it, at the moment on the clock. */
export const addVotes = async (
  { context, crowd }: Scene,
  target: VoteTarget,
  count: number,
): Promise<void> => {
  const voters = shuffled(crowd, JSON.stringify(target)).slice(0, count);
  await Promise.all(
    voters.map(userId => setVote(context, userId, target, true)),
  );
};
