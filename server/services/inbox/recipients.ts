import type { Person } from '@knotyard/contract/api/people';
import { line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { peopleCalled } from '../../db/queries/recipients';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { found, parseInput } from '../refusal';

const nameOrHandle = line(MAX_LENGTH.search, 0).overwrite(typed =>
  typed.replace(/^@/, ''),
);

/** Other people whose handle, or a word of whose name, begins as typed. */
export const findRecipients = async (
  { db }: Context,
  userId: string,
  typed: string,
): Promise<Person[]> => {
  const name = parseInput(nameOrHandle, typed);
  return name
    ? parseJson(found(await db.read(peopleCalled, { userId, name }), 'list'))
    : [];
};
