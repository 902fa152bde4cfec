import type { blockEndpoints } from '@knotyard/contract/api/blocks';
import {
  blockPerson,
  readBlockedIds,
  readBlocks,
  unblockPerson,
} from '../services/inbox/blocks';
import type { Routes } from './route';

export const blockRoutes: Routes<typeof blockEndpoints> = {
  blockPerson: ({ context, caller, input }) =>
    blockPerson(context, caller.userId, input.blockedId),
  unblockPerson: ({ context, caller, input }) =>
    unblockPerson(context, caller.userId, input.blockedId),
  listBlocks: ({ context, caller, input }) =>
    readBlocks(context, caller.userId, input.cursor),
  getBlockedIds: ({ context, caller }) =>
    readBlockedIds(context, caller.userId),
};
