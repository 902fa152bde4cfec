import type { SearchGroup } from '@knotyard/contract/api/search';
import { line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import type { GroupPage } from '../db/queries/search/results';
import { parseJson } from '../db/statement';
import type { Context } from './context';
import { searchInGroup } from './search';

const words = line(MAX_LENGTH.search);

/** The best matches in one group; none for what search wouldn't take. */
export const lookUp = async <Name extends SearchGroup>(
  context: Context,
  group: Name,
  typed?: string,
): Promise<GroupPage<Name>['items']> => {
  const q = words.safeParse(typed).data;
  return q ? parseJson(await searchInGroup(context, group, { q })).items : [];
};
