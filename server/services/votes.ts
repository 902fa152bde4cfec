import type { VoteTarget } from '@knotyard/contract/api/votes';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { KNOTS_FOR } from '@knotyard/contract/knots';
import {
  deleteVotes,
  insertVotes,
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

const isOwnLaunch = (
  userId: string,
  { targetType }: VoteTarget,
  ownerId: string,
): boolean => targetType === 'launch' && userId === ownerId;

/** Skips a vote on the user's own launch. Returns the target's new state. */
const writeVotes = async (
  context: Context,
  userIds: string[],
  target: VoteTarget,
  voted: boolean,
): Promise<VotableTarget> => {
  const { db, live } = context;
  const { ownerId, awaitsClosing } = await readTarget(context, target);
  if (awaitsClosing) {
    await closeEndedBoards(context);
  }

  const batch = {
    ...target,
    userIds: userIds.filter(userId => !isOwnLaunch(userId, target, ownerId)),
  };
  await (voted
    ? db.query(insertVotes, { ...batch, ownerId, knots: KNOTS_FOR.vote })
    : db.query(deleteVotes, batch));

  const updated = await readTarget(context, target);
  const { upvotes, voteVersion } = updated;
  live.publish('vote.count', { ...target, upvotes, voteVersion });
  return updated;
};

export const setVote = async (
  context: Context,
  userId: string,
  target: VoteTarget,
  voted: boolean,
): Promise<AnswerOf<'castVote'>> => {
  await context.rateLimiter.consume('votes', userId);
  // A commit holds the target's row lock, so concurrent votes share a commit.
  const { ownerId, upvotes, voteVersion } = await context.batcher.add(
    `vote ${target.targetType} ${target.targetId} ${voted}`,
    userId,
    userIds => writeVotes(context, userIds, target, voted),
  );
  if (isOwnLaunch(userId, target, ownerId)) {
    throw new Refusal('own_launch', 'You can’t upvote your own launch.');
  }
  return { upvotes, voteVersion, voted };
};

export const readVotesOf = async (
  { db }: Context,
  userId: string,
): Promise<JsonText<AnswerOf<'getMyVotes'>>> =>
  found(await db.read(votesOfUser, { userId }), 'account');
