import { dayOf } from '@knotyard/contract/calendar';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import {
  boardPages,
  freezeEndedRanks,
  lockBoards,
} from '../../db/queries/launches';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';

export const readBoard = (
  context: Context,
  { date = dayOf(context.clock()), sort, cursor }: ValidInputOf<'listLaunches'>,
): Promise<JsonText<AnswerOf<'listLaunches'>>> =>
  readPage(context, boardPages[sort], { date, cursor });

/**
 * Freezes the ranks of days that are over. Call it before any write that could
 * reorder a board, so that ranks hold even when no job has run since midnight.
 */
export const closeEndedBoards = ({ db }: Context): Promise<void> =>
  db.transaction(async () => {
    await db.query(lockBoards, {});
    await db.query(freezeEndedRanks, {});
  });
