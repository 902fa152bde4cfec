import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import { rankings } from '../../db/queries/rankings';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';

export const readRanking = (
  context: Context,
  { metric, minMrr, cursor }: ValidInputOf<'listRanking'>,
): Promise<JsonText<AnswerOf<'listRanking'>>> =>
  readPage(context, rankings[metric](minMrr), { minMrr, cursor });
