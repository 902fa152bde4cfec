import { lockImports } from '../../db/queries/imports';
import { lockVotes } from '../../db/queries/moderation/accounts';
import type { Context } from '../context';
import { closeEndedBoards } from '../launches/board';

/**
 * Call first in a transaction that hides content or deletes votes in bulk.
 * Waits for a running import, freezes the ranks of ended boards, then blocks
 * votes and other such transactions until commit.
 */
export const acquireModerationLocks = async (
  context: Context,
): Promise<void> => {
  // An import locks products before boards, the opposite order to this.
  await context.db.query(lockImports, {});
  await closeEndedBoards(context);
  await context.db.query(lockVotes, {});
};
