import type { User } from '@knotyard/contract/api/people';
import { type Page, prose } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import {
  type Deed,
  insertDeed,
  type RecordEntry,
  recordPages,
  type SubjectType,
} from '../../db/queries/moderation/record';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { parseInput } from '../refusal';

export type { Deed, RecordEntry, SubjectType };

/** Who is acting, and why. Callers check that they are an operator. */
export interface Operator extends Pick<User, 'email'> {
  note?: string;
}

const reasoning = z.object({ note: prose(MAX_LENGTH.note, 0).optional() });

/** Does an operator's work and records it, or does neither. */
export const onRecord = (
  { db }: Context,
  operator: Operator,
  work: () => Promise<Deed>,
): Promise<Deed> =>
  db.transaction(async () => {
    const { note } = parseInput(reasoning, operator);
    const deed = await work();
    await db.query(insertDeed, {
      note,
      ...deed,
      operatorEmail: operator.email,
    });
    return deed;
  });

/** Newest first; with a `personId`, only what concerns that person. */
export const readRecord = async (
  context: Context,
  filter: { personId?: string; cursor?: string },
): Promise<Page<RecordEntry>> =>
  parseJson(await readPage(context, recordPages, filter));
