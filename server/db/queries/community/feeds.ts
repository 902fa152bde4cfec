import type { Milestone, ShipEvent } from '@knotyard/contract/api/feeds';
import type { Page } from '@knotyard/contract/fields';
import { statement } from '../../statement';
import { type Fields, isoInstant, jsonObject } from '../json';
import { pageQuery } from '../page';
import { productFields } from '../presenters';
import type { Owned } from './writing';

const SHIP_EVENTS =
  'ship_events event join products product on product.id = event.product_id';

const shipEventFields: Fields<ShipEvent> = {
  id: 'event.id::text',
  productId: 'product.id::text',
  text: 'event.text',
  createdAt: isoInstant('event.created_at'),
  product: jsonObject(productFields('product')),
};

const newestFirst = {
  from: SHIP_EVENTS,
  key: { 'event.created_at': 'timestamptz', 'event.id': 'bigint' },
  direction: 'desc',
} as const;

export const shipEventPages = pageQuery<object, Page<ShipEvent>>({
  ...newestFirst,
  item: jsonObject(shipEventFields),
  where: 'event.hidden_by is null and product.hidden_by is null',
});

export const ownShipEventPages = pageQuery<
  { productId: string },
  Page<Owned<ShipEvent>>
>({
  ...newestFirst,
  item: jsonObject<Owned<ShipEvent>>({
    ...shipEventFields,
    hidden: 'event.hidden_by is not null',
  }),
  where: 'event.product_id = $productId',
});

export const shipEventById = statement<{ id: string }, { shown: ShipEvent }>(`
  select ${jsonObject(shipEventFields)} as shown
  from ${SHIP_EVENTS} where event.id = $id`);

export const milestonePages = pageQuery<object, Page<Milestone>>({
  item: jsonObject<Milestone>({
    id: 'milestone.id::text',
    productId: 'product.id::text',
    threshold: 'milestone.threshold',
    reachedAt: isoInstant('milestone.reached_at'),
    product: jsonObject(productFields('product')),
  }),
  from: 'milestones milestone join products product on product.id = milestone.product_id',
  where: 'product.verified_mrr is not null and product.hidden_by is null',
  key: { 'milestone.reached_at': 'timestamptz', 'milestone.id': 'bigint' },
  direction: 'desc',
});
