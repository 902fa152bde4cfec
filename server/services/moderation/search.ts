import type { Tool } from '@knotyard/contract/api/tools';
import { line, type Page } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import {
  type Account,
  accountForOperator,
  accountPages,
} from '../../db/queries/moderation/accounts';
import { catalogPages } from '../../db/queries/moderation/tools';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found, parseInput } from '../refusal';

export type { Account };

interface SearchParameters {
  q?: string;
  cursor?: string;
}

const searchTextSchema = line(MAX_LENGTH.email, 0).default('');

/** Matches `q` as a substring of the name, handle or email. Newest first. */
export const searchAccounts = async (
  context: Context,
  { q, ...filter }: SearchParameters & { onlySuspended: boolean },
): Promise<Page<Account>> =>
  parseJson(
    await readPage(context, accountPages, {
      ...filter,
      searchText: parseInput(searchTextSchema, q),
    }),
  );

export const getAccount = async (
  { db }: Context,
  userId: string,
): Promise<Account> =>
  parseJson(found(await db.read(accountForOperator, { userId }), 'person'));

/** Matches `q` as a substring of the name or category. Most used first. */
export const searchTools = async (
  context: Context,
  { q, cursor }: SearchParameters,
): Promise<Page<Tool>> =>
  parseJson(
    await readPage(context, catalogPages, {
      cursor,
      searchText: parseInput(searchTextSchema, q),
    }),
  );
