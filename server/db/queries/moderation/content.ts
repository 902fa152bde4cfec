import type { Person } from '@knotyard/contract/api/people';
import type { Page } from '@knotyard/contract/fields';
import { statement } from '../../statement';
import { type JobPay, PAY_FIELDS } from '../jobs';
import { type Fields, isoInstant, jsonObject } from '../json';
import { pageQuery } from '../page';
import { productFields } from '../presenters';
import { selectPersonJson } from './accounts';

const TABLES = {
  product: 'products',
  thread: 'threads',
  post: 'posts',
  article: 'articles',
  job: 'jobs',
  update: 'ship_events',
};

export type ContentKind = keyof typeof TABLES;
export const CONTENT_KINDS = Object.keys(TABLES) as ContentKind[];

export interface ContentRef {
  kind: ContentKind;
  id: string;
}

export interface ContentSummary extends ContentRef {
  title: string;
  /** The thread of a post, or the product of a job or an update. */
  parentId: string | null;
  /** `hidden`: the author is suspended, or the parent is not visible. */
  state: 'visible' | 'removed' | 'hidden';
  createdAt: string;
}

export interface Content extends ContentSummary {
  body: string;
  logoUrl: string | null;
  pay: JobPay | null;
  author: Person;
}

const joinParagraphs = (...texts: string[]): string =>
  `concat_ws(E'\\n\\n', ${texts})`;

const MAX_TITLE_LENGTH = 60;

const truncateText = (column: string): string =>
  `case when length(${column}) > ${MAX_TITLE_LENGTH}
    then regexp_replace(left(${column}, ${MAX_TITLE_LENGTH}), ' [^ ]*$', '') || '…'
    else ${column} end`;

const PRODUCT_TEXT = joinParagraphs(
  'tagline',
  'website_url',
  "'Pricing tiers: ' || (select string_agg(tier ->> 'name', ', ') from jsonb_array_elements(pricing) tier)",
  "'Timeline: ' || (select string_agg(text, E'\\n' order by date) from timeline_notes where product_id = item.id)",
);

/** All user-generated content, hidden rows included, as one derived table. */
export const CONTENT = `(
  select 'product' as kind, id, owner_id as author_id, name as title,
    ${PRODUCT_TEXT} as body, created_at, hidden_by,
    null::bigint as parent_id, null::hidden_by as parent_hidden_by, logo_id
  from products item
  union all
  select 'thread', id, author_id, title, body, created_at, hidden_by, null, null, null
  from threads
  union all
  select 'article', id, author_id, title, body, published_at, hidden_by, null, null, null
  from articles
  union all
  select 'post', item.id, item.author_id, ${truncateText('item.body')}, item.body,
    item.created_at, item.hidden_by, parent.id, parent.hidden_by, null
  from posts item join threads parent on parent.id = item.thread_id
  union all
  select 'job', item.id, owner_id, title, ${joinParagraphs("name || ' · ' || location", 'apply_url')},
    posted_at, item.hidden_by, parent.id, parent.hidden_by, null
  from jobs item join products parent on parent.id = item.product_id
  union all
  select 'update', item.id, owner_id, ${truncateText('text')}, text,
    item.created_at, item.hidden_by, parent.id, parent.hidden_by, null
  from ship_events item join products parent on parent.id = item.product_id
) content`;

const SUMMARY: Fields<ContentSummary> = {
  kind: 'content.kind',
  id: 'content.id::text',
  title: 'content.title',
  parentId: 'content.parent_id::text',
  state: `case
    when content.hidden_by = 'operator' then 'removed'
    when coalesce(content.hidden_by, content.parent_hidden_by) is null then 'visible'
    else 'hidden' end`,
  createdAt: isoInstant('content.created_at'),
};

/** SQL for a `Content` or null. `kind` and `id` are SQL expressions. */
export const selectContentJson = (kind: string, id: string): string => `(
  select ${jsonObject<Content>({
    ...SUMMARY,
    body: 'content.body',
    logoUrl: `case when content.hidden_by is null
      then ${productFields('content').logoUrl} end`,
    pay: `(select ${jsonObject(PAY_FIELDS)} from jobs job
      where content.kind = 'job' and job.id = content.id)`,
    author: selectPersonJson('content.author_id'),
  })}
  from ${CONTENT} where content.kind = ${kind} and content.id = ${id})`;

export const contentById = statement<ContentRef, { content: Content | null }>(
  `select ${selectContentJson('$kind', '$id')} as content`,
);

export const contentPages = pageQuery<{ userId: string }, Page<ContentSummary>>(
  {
    item: jsonObject(SUMMARY),
    from: CONTENT,
    where: 'content.author_id = $userId',
    key: {
      'content.created_at': 'timestamptz',
      'content.kind': 'text',
      'content.id': 'bigint',
    },
    direction: 'desc',
  },
);

const combineUpdates = (updates: string[]): string =>
  `with ${updates.map((update, index) => `step${index} as (${update})`)} select`;

export const setRemoved = statement<ContentRef & { isRemoved: boolean }>(
  combineUpdates(
    Object.entries(TABLES).map(
      ([kind, table]) => `
        update ${table} set hidden_by = case when $isRemoved then 'operator'::hidden_by end
        where $kind = '${kind}' and id = $id`,
    ),
  ),
);

/** Skips removed rows. Jobs and updates inherit their product's visibility. */
export const setHiddenBySuspension = statement<{
  userId: string;
  isSuspended: boolean;
}>(
  combineUpdates(
    Object.entries({
      products: 'owner_id',
      threads: 'author_id',
      posts: 'author_id',
      articles: 'author_id',
    }).map(
      ([table, author]) => `
        update ${table} set hidden_by = case when $isSuspended then 'suspension'::hidden_by end
        where ${author} = $userId and hidden_by is distinct from 'operator'`,
    ),
  ),
);
