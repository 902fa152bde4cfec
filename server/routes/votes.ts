import type { voteEndpoints } from '@knotyard/contract/api/votes';
import { readVotesOf, setVote } from '../services/votes';
import type { Routes } from './route';

export const voteRoutes: Routes<typeof voteEndpoints> = {
  castVote: ({ context, caller, input }) =>
    setVote(context, caller.userId, input, true),
  withdrawVote: ({ context, caller, input }) =>
    setVote(context, caller.userId, input, false),
  getMyVotes: ({ context, caller }) => readVotesOf(context, caller.userId),
};
