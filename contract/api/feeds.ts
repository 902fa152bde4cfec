import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { id, instant } from '../fields';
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

export const feedEndpoints = {} as const satisfies EndpointGroup;
