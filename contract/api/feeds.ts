import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { count, id, instant, paged, pageOf } from '../fields';
import { productSummary } from './products';

export const shipEvent = z
  .object({
    id,
    productId: id,
    text: z.string(),
    createdAt: instant,
    product: productSummary,
  })
  .meta({ id: 'ShipEvent' });
export type ShipEvent = z.infer<typeof shipEvent>;

export const milestone = z
  .object({
    id,
    productId: id,
    threshold: count.describe('Dollars of MRR: 1000, 10000 or 100000'),
    reachedAt: instant,
    product: productSummary,
  })
  .meta({ id: 'Milestone' });
export type Milestone = z.infer<typeof milestone>;

export const feedEndpoints = {
  listShipEvents: {
    method: 'GET',
    path: '/ship-events',
    access: 'public',
    summary: 'What founders are shipping, newest first',
    input: paged,
    answer: pageOf(shipEvent),
  },
  listMilestones: {
    method: 'GET',
    path: '/milestones',
    access: 'public',
    summary: 'Verified products passing 1K, 10K and 100K MRR, newest first',
    input: paged,
    answer: pageOf(milestone),
  },
} as const satisfies EndpointGroup;
