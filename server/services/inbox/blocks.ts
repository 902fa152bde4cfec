import type { Block } from '@knotyard/contract/api/blocks';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import {
  blockPages,
  deleteBlock,
  idsBlockedBy,
  insertBlock,
  lockPair,
} from '../../db/queries/blocks';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found, refuseField } from '../refusal';

export const blockPerson = async (
  { db }: Context,
  userId: string,
  otherId: string,
): Promise<Block> => {
  if (userId === otherId) {
    throw refuseField('blockedId', 'You can’t block yourself.');
  }
  return db.transaction(async () => {
    await db.query(lockPair, { userId, otherId });
    const [row] = await db.query(insertBlock, { userId, otherId });
    return found(row, 'person').block;
  });
};

export const unblockPerson = async (
  { db }: Context,
  userId: string,
  otherId: string,
): Promise<void> => {
  await db.query(deleteBlock, { userId, otherId });
};

export const readBlocks = (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listBlocks'>>> =>
  readPage(context, blockPages, { userId, cursor });

export const readBlockedIds = async (
  { db }: Context,
  userId: string,
): Promise<JsonText<AnswerOf<'getBlockedIds'>>> =>
  found(await db.read(idsBlockedBy, { userId }), 'account');
