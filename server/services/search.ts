import type { SearchGroup, SearchResults } from '@knotyard/contract/api/search';
import {
  type GroupPage,
  groupPages,
  searchPreview,
} from '../db/queries/search/results';
import type { JsonText } from '../db/statement';
import type { Context } from './context';
import { readPage } from './paging';
import { found } from './refusal';

export const searchEverything = async (
  { db }: Context,
  q: string,
): Promise<JsonText<SearchResults>> =>
  found(await db.read(searchPreview, { q }), 'search');

export const searchInGroup = <Name extends SearchGroup>(
  context: Context,
  group: Name,
  page: { q: string; cursor?: string },
): Promise<JsonText<GroupPage<Name>>> =>
  readPage(context, groupPages[group], page);
