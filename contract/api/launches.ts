import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { cents, count, day, paged, pageOf } from '../fields';
import { launch, productSummary } from './products';

export const boardSort = z.enum(['rank', 'mrr']);
export type BoardSort = z.infer<typeof boardSort>;

export const boardEntry = launch.extend({
  rank: count,
  mrrAtLaunch: cents
    .nullable()
    .describe('Verified MRR when the launch day began'),
  product: productSummary,
});
export type BoardEntry = z.infer<typeof boardEntry>;

export const launchEndpoints = {
  listLaunches: {
    method: 'GET',
    path: '/launches',
    access: 'public',
    summary: 'The launch board of a UTC day, today unless one is given',
    input: paged.extend({
      date: day.optional(),
      sort: boardSort.default('rank'),
    }),
    answer: pageOf(boardEntry).extend({ date: day, total: count }),
  },
} as const satisfies EndpointGroup;
