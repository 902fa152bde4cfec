import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { count, paged, pageOf } from '../fields';
import { costedProduct } from './products';

export const rankingMetric = z.enum(['mrr', 'growth', 'efficiency']);
export type RankingMetric = z.infer<typeof rankingMetric>;

export const rankingEntry = z.object({ rank: count, product: costedProduct });
export type RankingEntry = z.infer<typeof rankingEntry>;

export const rankingEndpoints = {
  listRanking: {
    method: 'GET',
    path: '/rankings/{metric}',
    access: 'public',
    summary: 'Products with verified revenue, by MRR, growth or efficiency',
    input: paged.extend({
      metric: rankingMetric,
      minMrr: z.coerce
        .number<number>()
        .int()
        .nonnegative()
        .default(0)
        .describe('The least verified MRR to list, in cents'),
    }),
    answer: pageOf(rankingEntry),
  },
} as const satisfies EndpointGroup;
