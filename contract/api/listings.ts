import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { byId, count, id, instant, paged, pageOf } from '../fields';
import { investor } from './directory';
import { checklistItem, costedProduct, launch, product } from './products';
import { bandComparison, stackPriceChange } from './tools';

const viewTrend = z.object({
  count,
  changePct: z
    .number()
    .nullable()
    .describe('Against as many days before; null if those had no views'),
});
export type ViewTrend = z.infer<typeof viewTrend>;

/** A product as its owner sees it. */
export const listing = costedProduct
  .extend({
    ...product.pick({
      websiteUrl: true,
      pricing: true,
      completeness: true,
      createdAt: true,
    }).shape,
    hidden: z.boolean().describe('True while it is out of public view'),
    views7Days: viewTrend.describe('UTC days, today included'),
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listing>;

export const watcher = investor
  .omit({ portfolio: true, portfolioProducts: true })
  .extend({ userId: id, since: instant });
export type Watcher = z.infer<typeof watcher>;

export const dashboard = listing.extend({
  views30Days: viewTrend,
  investorViews7Days: count,
  watcherCount: count,
  watchers: z.array(watcher).describe('The latest few'),
  launches: z.array(launch).describe('Newest first, scheduled ones included'),
  missingItems: z.array(checklistItem),
  stackSize: count,
  bandComparison: bandComparison.nullable().describe('Null unless verified'),
  stackPriceChanges: z.array(stackPriceChange),
});
export type Dashboard = z.infer<typeof dashboard>;

export const listingEndpoints = {
  recordView: {
    method: 'POST',
    path: '/products/{id}/views',
    access: 'optional',
    summary: 'Count a view of a product page, once a viewer and UTC day',
    input: byId.extend({
      installId: z.uuid().describe('Random; stands for a signed-out viewer'),
    }),
    answer: z.void(),
  },
  listMyListings: {
    method: 'GET',
    path: '/me/listings',
    access: 'private',
    summary: 'The caller’s products, newest first',
    input: paged,
    answer: pageOf(listing),
  },
  getDashboard: {
    method: 'GET',
    path: '/me/listings/{id}',
    access: 'private',
    summary: 'Views, revenue, launches and investor interest, for the owner',
    input: byId,
    answer: dashboard,
  },
  listWatchers: {
    method: 'GET',
    path: '/me/listings/{id}/watchers',
    access: 'private',
    summary: 'The investors who watch the caller’s product, latest first',
    input: paged.extend(byId.shape),
    answer: pageOf(watcher),
  },
} as const satisfies EndpointGroup;
