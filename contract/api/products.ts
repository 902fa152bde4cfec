import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { byId, cents, count, day, id, instant, month } from '../fields';
import { person } from './people';
import { voteTally } from './votes';

export const checklistItem = z.enum([
  'logo',
  'tagline',
  'pricing',
  'stack',
  'revenue',
  'timeline',
]);
export type ChecklistItem = z.infer<typeof checklistItem>;

/** How many tools complete the checklist's `stack` item. */
export const COMPLETE_STACK_SIZE = 3;

/** What a row shows of a product. Figures are null unless it is verified. */
export const productSummary = z
  .object({
    id,
    ownerId: id,
    name: z.string(),
    tagline: z.string(),
    logoUrl: z.url().nullable(),
    revenueVerified: z.boolean(),
    verifiedMrr: cents.nullable(),
    mrrGrowthPct: z.number().nullable(),
  })
  .meta({ id: 'ProductSummary' });
export type ProductSummary = z.infer<typeof productSummary>;

export const costedProduct = productSummary.extend({
  cloudCostMonthly: cents.nullable(),
  cloudCostSelfReported: z.boolean(),
  efficiency: z.number().nullable(),
});
export type CostedProduct = z.infer<typeof costedProduct>;

export const pricingTier = z.object({
  name: z.string(),
  priceCents: cents,
  interval: z.enum(['month', 'year', 'once']),
});
export type PricingTier = z.infer<typeof pricingTier>;

export const mrrPoint = z.object({ productId: id, month, mrrCents: cents });
export type MrrPoint = z.infer<typeof mrrPoint>;

export const stackEntry = z.object({
  toolId: id,
  name: z.string(),
  category: z.string(),
  since: month,
  until: month.nullable(),
});
export type StackEntry = z.infer<typeof stackEntry>;

export const timelineEvent = z.object({
  productId: id,
  date: day,
  kind: z.enum(['launch', 'milestone', 'stack_change', 'note']),
  text: z.string(),
});
export type TimelineEvent = z.infer<typeof timelineEvent>;

export const launch = voteTally
  .extend({
    id,
    productId: id,
    launchDate: day,
    status: z.enum(['scheduled', 'live', 'ended']),
    rank: count.nullable().describe('Null while scheduled; frozen once ended'),
  })
  .meta({ id: 'Launch' });
export type Launch = z.infer<typeof launch>;

export const product = costedProduct
  .extend({
    websiteUrl: z.url(),
    pricing: z.array(pricingTier),
    completeness: count,
    createdAt: instant,
    owner: person,
    revenueSources: z.array(
      z.object({ name: z.string(), lastHeardAt: instant }),
    ),
    mrrHistory: z.array(mrrPoint).describe('Oldest first'),
    stack: z.array(stackEntry).describe('The tools in use today'),
    timeline: z.array(timelineEvent).describe('Newest first'),
    launches: z.array(launch).describe('Newest first; none that is scheduled'),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof product>;

export const productEndpoints = {
  getProduct: {
    method: 'GET',
    path: '/products/{id}',
    access: 'public',
    summary: 'A product with its revenue history, stack, timeline and launches',
    input: byId,
    answer: product,
  },
} as const satisfies EndpointGroup;
