import type { Tool } from '@knotyard/contract/api/tools';
import { line, type Page } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import {
  type Account,
  accountForOperator,
  accountPages,
} from '../../db/queries/moderation/people';
import { catalogPages } from '../../db/queries/moderation/tools';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found, parseInput } from '../refusal';

export type { Account };

interface LookUp {
  q?: string;
  cursor?: string;
}

const searchText = line(MAX_LENGTH.email, 0).default('');

/** By any part of a name, a handle or an address. Newest first. */
export const lookUpPeople = async (
  context: Context,
  { q, ...filter }: LookUp & { onlySuspended: boolean },
): Promise<Page<Account>> =>
  parseJson(
    await readPage(context, accountPages, {
      ...filter,
      wanted: parseInput(searchText, q),
    }),
  );

export const lookUpPerson = async (
  { db }: Context,
  userId: string,
): Promise<Account> =>
  parseJson(found(await db.read(accountForOperator, { userId }), 'person'));

/** By any part of a name or a category. Most used first. */
export const lookUpTools = async (
  context: Context,
  { q, cursor }: LookUp,
): Promise<Page<Tool>> =>
  parseJson(
    await readPage(context, catalogPages, {
      cursor,
      wanted: parseInput(searchText, q),
    }),
  );
