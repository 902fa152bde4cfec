import type { Founder, KnotsLeader } from '@knotyard/contract/api/founders';
import type { ValidInputOf } from '@knotyard/contract/endpoints';
import type { Page } from '@knotyard/contract/fields';
import { founderArticlePages } from '../../db/queries/community/articles';
import {
  founderProductPages,
  knotsLeaderPages,
  wholeFounder,
} from '../../db/queries/community/founders';
import { founderThreadPages } from '../../db/queries/community/threads';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found } from '../refusal';

export const readFounder = async (
  { db }: Context,
  id: string,
): Promise<JsonText<Founder>> =>
  found(await db.read(wholeFounder, { id }), 'person');

export const readFounderProducts = (
  context: Context,
  input: ValidInputOf<'listFounderProducts'>,
): Promise<JsonText<Founder['products']>> =>
  readPage(context, founderProductPages, input);

export const readFounderArticles = (
  context: Context,
  input: ValidInputOf<'listFounderArticles'>,
): Promise<JsonText<Founder['articles']>> =>
  readPage(context, founderArticlePages, input);

export const readFounderThreads = (
  context: Context,
  input: ValidInputOf<'listFounderThreads'>,
): Promise<JsonText<Founder['threads']>> =>
  readPage(context, founderThreadPages, input);

export const readKnotsLeaders = (
  context: Context,
  cursor?: string,
): Promise<JsonText<Page<KnotsLeader>>> =>
  readPage(context, knotsLeaderPages, { cursor });
