import type { Page } from '@knotyard/contract/fields';
import { PAGE_SIZE } from '@knotyard/contract/limits';
import { type JsonText, type Statement, statement } from '../statement';
import { type Fields, jsonObject } from './json';

export type KeyType = 'bigint' | 'float8' | 'timestamptz' | 'text';

/** In an `item`, the row's place in the whole list, counted from 1. */
export const POSITION = '($passed::bigint + row_number() over list_order)';

interface PageDefinition<Answer> {
  item: string;
  from: string;
  where: string;
  /** What the list is ordered and continued by. Together unique, never null. */
  key: Record<string, KeyType>;
  direction: 'asc' | 'desc';
  /** Fields of the answer beside `items` and `nextCursor`. */
  beside?: Fields<Omit<Answer, keyof Page<unknown>>>;
}

export interface PageQuery<Parameters, Answer> {
  keyTypes: KeyType[];
  first: Statement<Parameters, JsonText<Answer>>;
  next: Statement<Parameters, JsonText<Answer>>;
  /** The first page as an expression, for a field of a larger answer. */
  nested: string;
}

const base64url = (text: string): string =>
  `translate(encode(convert_to(${text}, 'UTF8'), 'base64'), E'+/=\\n', '-_')`;

/** A list paged by key. A cursor is the last row's position, then its key. */
export const pageQuery = <
  Parameters extends object,
  Answer extends Page<unknown>,
>({
  item,
  from,
  where,
  key,
  direction,
  beside,
}: PageDefinition<Answer>): PageQuery<Parameters, Answer> => {
  const columns = Object.keys(key);
  const keyTypes = Object.values(key);
  const order = columns.map(column => `${column} ${direction}`).join();
  const lastKey = keyTypes.map((type, index) => `$key${index}::${type}`);
  const pastCursor = `(${columns}) ${direction === 'asc' ? '>' : '<'} (${lastKey})`;

  const answer = jsonObject<Page<unknown>>({
    ...beside,
    items: `coalesce(
      json_agg(item order by place) filter (where place <= ${PAGE_SIZE}), '[]')`,
    nextCursor: `case when count(*) > ${PAGE_SIZE}
      then ${base64url('max(cursor)')} end`,
  });

  const build = (condition: string): string => `
      select ${answer}
      from (
        select
          ${item} as item,
          row_number() over list_order as place,
          case when row_number() over list_order = ${PAGE_SIZE}
            then json_build_array(${POSITION}, ${columns})::text
          end as cursor
        from ${from}
        where (${where}) and ${condition}
        window list_order as (order by ${order} rows unbounded preceding)
        order by ${order}
        limit ${PAGE_SIZE + 1}
      ) page`;

  return {
    keyTypes,
    first: statement(build('true')),
    next: statement(build(pastCursor)),
    nested: `(${build('true').replaceAll('$passed', '0')})`,
  };
};
