import type { ViewTrend } from '@knotyard/contract/api/listings';
import { statement, TODAY } from '../statement';
import { eitherBlocks } from './blocks';
import { jsonObject } from './json';
import { roleOf } from './presenters';

export type Viewer = { userId: string } | { installId: string };

// Whether a view is an investor's is settled for good here. A count that fell
// when the owner blocked someone would give away who had been looking.
const IS_INVESTOR = `exists (
  select from users viewer
  where viewer.id = $userId::bigint and ${roleOf('viewer')} <> 'founder'
    and not ${eitherBlocks('product.owner_id', 'viewer.id')})`;

/** Answers with a row if the product is in view, counted or not. */
export const insertView = statement<Viewer & { productId: string }, object>(`
  with product as (
    select id, owner_id from products where id = $productId and hidden_by is null
  ), counted as (
    insert into product_views (product_id, day, viewer_id, install_id, viewer_is_investor)
    select id, ${TODAY}, $userId::bigint, $installId::uuid, ${IS_INVESTOR}
    from product where owner_id is distinct from $userId::bigint
    on conflict do nothing
  )
  select id from product`);

const lastDays = (product: string, days: number): string =>
  `from daily_views
  where product_id = ${product}.id and day > ${TODAY} - ${days} and day <= ${TODAY}`;

export const viewTrendOf = (product: string, days: number): string => `(
  select ${jsonObject<ViewTrend>({
    count: 'recent',
    changePct: 'round((recent - earlier) * 100.0 / earlier, 1)',
  })}
  from (
    select coalesce(sum(views) filter (where day > ${TODAY} - ${days}), 0) as recent,
      sum(views) filter (where day <= ${TODAY} - ${days}) as earlier
    ${lastDays(product, 2 * days)}
  ) totals)`;

export const investorViewsOf = (product: string, days: number): string =>
  `(select coalesce(sum(investor_views), 0) ${lastDays(product, days)})`;
