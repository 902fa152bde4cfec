import {
  GROUP_PREVIEW_SIZE,
  type SearchGroup,
  type SearchResults,
} from '@knotyard/contract/api/search';
import type { Page } from '@knotyard/contract/fields';
import { PAGE_SIZE } from '@knotyard/contract/limits';
import { type JsonText, statement } from '../../statement';
import { founderFields } from '../community/founders';
import { threadFields } from '../community/threads';
import { jsonArray, jsonObject } from '../json';
import { type PageQuery, pageQuery } from '../page';
import { productFields } from '../presenters';
import { toolFields } from '../tools';
import { bestMatches, QUERY, type SearchTable } from './matches';

interface Group {
  table: SearchTable;
  fields: Record<string, string>;
  join?: string;
}

const GROUPS: Record<SearchGroup, Group> = {
  products: { table: 'products', fields: productFields('found') },
  tools: { table: 'tools', fields: toolFields('found') },
  founders: { table: 'users', fields: founderFields('found') },
  threads: {
    table: 'threads',
    fields: threadFields('found', 'author'),
    join: 'join users author on author.id = found.author_id',
  },
};

const itemOf = ({ table, fields, join = '' }: Group): string => `(
  select ${jsonObject(fields)} from ${table} found ${join} where found.id = hit.id)`;

const preview = (group: Group): string =>
  jsonArray(
    itemOf(group),
    `from (${bestMatches(group.table, GROUP_PREVIEW_SIZE)}) hit
    order by tier desc, standing desc`,
  );

export const searchPreview = statement<{ q: string }, JsonText<SearchResults>>(`
  select ${jsonObject<SearchResults>({
    products: preview(GROUPS.products),
    tools: preview(GROUPS.tools),
    founders: preview(GROUPS.founders),
    threads: preview(GROUPS.threads),
  })}
  from ${QUERY}`);

export type GroupPage<Name extends SearchGroup> = Page<
  SearchResults[Name][number]
>;

type GroupPages = {
  [Name in SearchGroup]: PageQuery<{ q: string }, GroupPage<Name>>;
};

const LAST_SEEN = { tier: '$key0::bigint', standing: '$key1::bigint' };

const pages = <Item>(group: Group): PageQuery<{ q: string }, Page<Item>> =>
  pageQuery({
    item: itemOf(group),
    from: `${QUERY}, lateral (${bestMatches(group.table, PAGE_SIZE + 1, LAST_SEEN)}) hit`,
    where: 'true',
    key: { 'hit.tier': 'bigint', 'hit.standing': 'bigint' },
    direction: 'desc',
  });

export const groupPages: GroupPages = {
  products: pages(GROUPS.products),
  tools: pages(GROUPS.tools),
  founders: pages(GROUPS.founders),
  threads: pages(GROUPS.threads),
};
