import type { VoteTarget } from '@knotyard/contract/api/votes';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { KNOTS_FOR } from '@knotyard/contract/knots';
import {
  deleteVote,
  insertVote,
  type VotableTarget,
  votableTargets,
  votesOfUser,
} from '../db/queries/votes';
import { type JsonText, parseJson } from '../db/statement';
import type { Context } from './context';
import { closeEndedBoards } from './launches/board';
import { found, Refusal } from './refusal';

const readTarget = async (
  { db }: Context,
  { targetType, targetId }: VoteTarget,
): Promise<VotableTarget> =>
  parseJson(
    found(await db.read(votableTargets[targetType], { targetId }), targetType),
  );

export const setVote = async (
  context: Context,
  userId: string,
  target: VoteTarget,
  voted: boolean,
): Promise<AnswerOf<'castVote'>> => {
  const { db, live, rateLimiter } = context;
  await rateLimiter.consume('votes', userId);
  const { ownerId, awaitsClosing } = await readTarget(context, target);
  if (target.targetType === 'launch' && ownerId === userId) {
    throw new Refusal('own_launch', 'You can’t upvote your own launch.');
  }
  if (awaitsClosing) {
    await closeEndedBoards(context);
  }

  const vote = { userId, ...target };
  await (voted
    ? db.query(insertVote, { ...vote, ownerId, knots: KNOTS_FOR.vote })
    : db.query(deleteVote, vote));

  const { upvotes, voteVersion } = await readTarget(context, target);
  live.publish('vote.count', { ...target, upvotes, voteVersion });
  return { upvotes, voteVersion, voted };
};

export const readVotesOf = async (
  { db }: Context,
  userId: string,
): Promise<JsonText<AnswerOf<'getMyVotes'>>> =>
  found(await db.read(votesOfUser, { userId }), 'account');
