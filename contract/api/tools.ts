import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import {
  byId,
  cents,
  count,
  day,
  id,
  line,
  month,
  paged,
  pageOf,
} from '../fields';
import { MAX_LENGTH } from '../limits';
import { productSummary } from './products';

/** A median is given only with at least this many products behind it. */
export const MIN_SAMPLE = 5;
/** A tool's recent figures cover this many months, the current one included. */
export const RECENT_MONTHS = 6;
/** Leavers are counted in a price change's month and this many after it. */
export const AFTERMATH_MONTHS = 3;

export const mrrBand = z.enum(['under1k', 'to10k', 'to100k', 'above100k']);

export const tool = z
  .object({ id, name: z.string(), category: z.string(), productCount: count })
  .meta({ id: 'Tool' });
export type Tool = z.infer<typeof tool>;

export const toolRef = tool.pick({ id: true, name: true });
export type ToolRef = z.infer<typeof toolRef>;

export const toolSwitch = z.object({
  from: toolRef,
  to: toolRef,
  count,
  month: month.describe('The month with the most; of equals, the latest'),
  countInMonth: count,
});
export type ToolSwitch = z.infer<typeof toolSwitch>;

const switchFlow = z.object({ total: count, commonest: z.array(toolSwitch) });
export type SwitchFlow = z.infer<typeof switchFlow>;

const switchFlows = z.object({ in: switchFlow, out: switchFlow });
export type SwitchFlows = z.infer<typeof switchFlows>;

export const priceChange = z
  .object({
    id,
    toolId: id,
    date: day,
    oldPrice: cents,
    newPrice: cents,
    note: z.string(),
    changePct: z.number().nullable().describe('Null if it was free before'),
  })
  .meta({ id: 'ToolPriceChange' });
export type PriceChange = z.infer<typeof priceChange>;

export const followedPriceChange = priceChange.extend({
  leftCount: count.describe('Products that dropped the tool soon after'),
  leftFor: z
    .array(toolRef.extend({ count }))
    .describe('What the most of them switched to'),
});
export type FollowedPriceChange = z.infer<typeof followedPriceChange>;

export const costBand = z.object({
  band: mrrBand,
  productCount: count,
  medianCloudCost: cents.nullable(),
  medianEfficiency: z.number().nullable(),
});
export type CostBand = z.infer<typeof costBand>;

export const toolPage = tool.extend({
  recentChange: z.int().describe('Recent change in `productCount`'),
  products: z.array(productSummary).describe('The first few of its products'),
  switches: z.object({ recent: switchFlows, allTime: switchFlows }),
  priceChanges: z.array(followedPriceChange).describe('Newest first'),
  costBands: z.array(costBand).describe('Lowest first; none that is empty'),
});
export type ToolPage = z.infer<typeof toolPage>;

const againstBand = z.object({
  own: z.number().nullable(),
  median: z.number().nullable(),
  productCount: count,
});
export type AgainstBand = z.infer<typeof againstBand>;

/** A verified product beside the others of its MRR band. */
export const bandComparison = z.object({
  band: mrrBand,
  growth: againstBand,
  efficiency: againstBand,
});
export type BandComparison = z.infer<typeof bandComparison>;

export const stackPriceChange = priceChange.extend({ toolName: z.string() });
export type StackPriceChange = z.infer<typeof stackPriceChange>;

export const toolEndpoints = {
  listTools: {
    method: 'GET',
    path: '/tools',
    access: 'public',
    summary: 'Tools, most used first, with every category to filter them by',
    input: paged.extend({ category: line(MAX_LENGTH.toolCategory).optional() }),
    answer: pageOf(tool).extend({ categories: z.array(z.string()) }),
  },
  getTool: {
    method: 'GET',
    path: '/tools/{id}',
    access: 'public',
    summary: 'A tool with its products, switches, price changes and costs',
    input: byId,
    answer: toolPage,
  },
  listToolProducts: {
    method: 'GET',
    path: '/tools/{id}/products',
    access: 'public',
    summary: 'The products that use a tool, highest verified MRR first',
    input: paged.extend({ id }),
    answer: pageOf(productSummary),
  },
} as const satisfies EndpointGroup;
