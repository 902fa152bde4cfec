import type { ProductSummary } from '@knotyard/contract/api/products';
import type { Page } from '@knotyard/contract/fields';
import { NOW, statement } from '../statement';
import { isoInstant, jsonObject } from './json';
import { pageQuery } from './page';
import { productFields } from './presenters';

interface WatchKey {
  investorId: string;
  productId: string;
}

const THE_WATCH = 'investor_id = $investorId and product_id = $productId';

/** Gives a row only the first time ever. */
export const addFirstWatch = statement<WatchKey, object>(`
  insert into watches (investor_id, product_id, since)
  values ($investorId, $productId, ${NOW})
  on conflict do nothing
  returning product_id`);

export const resumeWatch = statement<WatchKey>(
  `update watches set since = ${NOW} where ${THE_WATCH} and since is null`,
);

export const endWatch = statement<WatchKey>(
  `update watches set since = null where ${THE_WATCH}`,
);

const OF_USER = `watch.since is not null
  and watch.investor_id = (select id from investors where user_id = $userId)`;

export const runningWatch = statement<
  { userId: string; productId: string },
  object
>(`
  select since from watches watch where ${OF_USER} and product_id = $productId`);

export interface Watch {
  product: ProductSummary;
  since: string;
}

export const watchPages = pageQuery<{ userId: string }, Page<Watch>>({
  item: jsonObject<Watch>({
    product: jsonObject(productFields('product')),
    since: isoInstant('watch.since'),
  }),
  from: 'watches watch join products product on product.id = watch.product_id',
  where: `${OF_USER} and product.hidden_by is null`,
  key: { 'watch.since': 'timestamptz', 'watch.product_id': 'bigint' },
  direction: 'desc',
});
