import type {
  MrrPoint,
  Product,
  StackEntry,
} from '@knotyard/contract/api/products';
import { type JsonText, statement, TODAY } from '../statement';
import { isoInstant, jsonArray, jsonObject } from './json';
import { launchFields } from './launches';
import { costedProductFields, personFields } from './presenters';
import { timelineOf } from './timeline';

const OF_VERIFIED_PRODUCT =
  'product_id = product.id and product.verified_mrr is not null';

const revenueSources = jsonArray(
  jsonObject<Product['revenueSources'][number]>({
    name: 'coalesce($sourceNames::jsonb ->> source_id, source_id)',
    lastHeardAt: isoInstant('max(synced_at)'),
  }),
  `from billing_accounts where ${OF_VERIFIED_PRODUCT} and counting
  group by source_id order by source_id`,
);

const mrrHistory = jsonArray(
  jsonObject<MrrPoint>({
    productId: 'product_id::text',
    month: 'month',
    mrrCents: 'mrr_cents',
  }),
  `from mrr_points where ${OF_VERIFIED_PRODUCT} order by month`,
);

const stack = jsonArray(
  jsonObject<StackEntry>({
    toolId: 'tool.id::text',
    name: 'tool.name',
    category: 'tool.category',
    since: 'usage.since',
    until: 'usage.until',
  }),
  `from tool_usages usage join tools tool on tool.id = usage.tool_id
  where usage.product_id = product.id and usage.until is null
  order by usage.id`,
);

const launches = jsonArray(
  jsonObject(launchFields('launch')),
  `from launches launch
  where launch.product_id = product.id and launch.launch_date <= ${TODAY}
  order by launch.launch_date desc`,
);

export const productPage = statement<
  { id: string; sourceNames: Record<string, string> },
  JsonText<Product>
>(`
  select ${jsonObject<Product>({
    ...costedProductFields('product'),
    websiteUrl: 'product.website_url',
    pricing: 'product.pricing',
    completeness: 'product.completeness',
    createdAt: isoInstant('product.created_at'),
    owner: jsonObject(personFields('owner')),
    revenueSources,
    mrrHistory,
    stack,
    timeline: timelineOf('product'),
    launches,
  })}
  from products product join users owner on owner.id = product.owner_id
  where product.id = $id and product.hidden_by is null`);
