import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { count, id, noInput } from '../fields';

export const voteTargetType = z.enum(['launch', 'thread', 'post']);
export type VoteTargetType = z.infer<typeof voteTargetType>;

export const voteTarget = z.object({
  targetType: voteTargetType,
  targetId: id,
});
export type VoteTarget = z.infer<typeof voteTarget>;

export const voteTally = z.object({
  upvotes: count,
  voteVersion: count.describe(
    'Rises with each change to `upvotes`, so the newer of two counts is known',
  ),
});
export type VoteTally = z.infer<typeof voteTally>;

const voteResult = voteTally.extend({ voted: z.boolean() });

const voteCall = {
  path: '/votes/{targetType}/{targetId}',
  access: 'private',
  input: voteTarget,
  answer: voteResult,
} as const;

export const voteEndpoints = {
  castVote: {
    ...voteCall,
    method: 'PUT',
    summary: 'Upvote a launch, thread or post; safe to repeat',
  },
  withdrawVote: {
    ...voteCall,
    method: 'DELETE',
    summary: 'Take an upvote back; safe to repeat',
  },
  getMyVotes: {
    method: 'GET',
    path: '/me/votes',
    access: 'private',
    summary: 'The ids of all that the caller has upvoted',
    input: noInput,
    answer: z.record(voteTargetType, z.array(id)),
  },
} as const satisfies EndpointGroup;
