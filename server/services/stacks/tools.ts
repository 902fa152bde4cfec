import type { ToolPage } from '@knotyard/contract/api/tools';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import {
  categoryPages,
  toolById,
  toolPages,
  toolProductPages,
} from '../../db/queries/tools';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { UNSORTED_CATEGORY } from '../listings/stack';
import { readPage } from '../paging';
import { found } from '../refusal';

export const readTools = (
  context: Context,
  filter: ValidInputOf<'listTools'>,
): Promise<JsonText<AnswerOf<'listTools'>>> =>
  readPage(context, filter.category ? categoryPages : toolPages, {
    ...filter,
    unsorted: UNSORTED_CATEGORY,
  });

export const readTool = async (
  { db }: Context,
  id: string,
): Promise<JsonText<ToolPage>> =>
  found(await db.read(toolById, { id }), 'tool');

export const readToolProducts = (
  context: Context,
  page: ValidInputOf<'listToolProducts'>,
): Promise<JsonText<AnswerOf<'listToolProducts'>>> =>
  readPage(context, toolProductPages, page);
