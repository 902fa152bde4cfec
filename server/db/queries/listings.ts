import {
  type ChecklistItem,
  COMPLETE_STACK_SIZE,
  type StackEntry,
} from '@knotyard/contract/api/products';
import { type JsonText, statement } from '../statement';

const IS_DONE: Record<ChecklistItem, string> = {
  logo: 'logo_id is not null',
  tagline: "tagline <> ''",
  pricing: "pricing <> '[]'",
  stack: `${COMPLETE_STACK_SIZE} <= (
    select count(*) from tool_usages
    where product_id = products.id and until is null)`,
  revenue:
    'exists (select from billing_accounts where product_id = products.id)',
  timeline:
    'exists (select from timeline_notes where product_id = products.id)',
};

const doneItems = Object.entries(IS_DONE).map(
  ([item, isDone]) => `case when ${isDone} then '${item}' end`,
);

export const recountCompleteness = statement<{ productIds: string[] }>(`
  update products set completed_items = array_remove(array[${doneItems}], null)
  where id = any ($productIds::bigint[])`);

export const addMissingTools = statement<{
  names: string[];
  category: string;
}>(`
  insert into tools (name, category)
  select wanted, $category from unnest($names::text[]) wanted
  where not exists (select from tools where lower(name) = lower(wanted))
  order by lower(wanted)
  on conflict do nothing`);

export const toolsNamed = statement<
  { names: string[] },
  { id: string; wanted: string }
>(`
  select tool.id, wanted from unnest($names::text[]) wanted
  join tools tool on lower(tool.name) = lower(wanted)`);

export const isProductOwner = statement<
  { productId: string; userId: string },
  JsonText<boolean>
>('select to_json(owner_id = $userId) from products where id = $productId');

export const stackHistory = statement<
  { productId: string },
  Pick<StackEntry, 'name' | 'since' | 'until'>
>(`
  select tool.name, usage.since, usage.until
  from tool_usages usage join tools tool on tool.id = usage.tool_id
  where usage.product_id = $productId order by usage.id`);
