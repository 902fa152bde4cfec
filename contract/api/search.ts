import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { line, paged, pageOf } from '../fields';
import { MAX_LENGTH } from '../limits';
import { founderSummary } from './founders';
import { productSummary } from './products';
import { thread } from './threads';
import { tool } from './tools';

/** A shorter query finds only what is named exactly that, such as C. */
export const MIN_QUERY_LENGTH = 2;

/** How many of each group `GET /search` gives. */
export const GROUP_PREVIEW_SIZE = 5;

export const searchResults = z.object({
  products: z.array(productSummary),
  tools: z.array(tool),
  founders: z.array(founderSummary),
  threads: z.array(thread),
});
export type SearchResults = z.infer<typeof searchResults>;

export const searchGroup = searchResults.keyof();
export type SearchGroup = z.infer<typeof searchGroup>;

const query = z.object({ q: line(MAX_LENGTH.search) });

const wholeGroup = {
  method: 'GET',
  access: 'public',
  input: query.extend(paged.shape),
} as const;

export const searchEndpoints = {
  search: {
    method: 'GET',
    path: '/search',
    access: 'public',
    summary: 'The best few products, tools, founders and threads',
    input: query,
    answer: searchResults,
  },
  searchProducts: {
    ...wholeGroup,
    path: '/search/products',
    summary: 'Every matching product, best first',
    answer: pageOf(productSummary),
  },
  searchTools: {
    ...wholeGroup,
    path: '/search/tools',
    summary: 'Every matching tool, best first',
    answer: pageOf(tool),
  },
  searchFounders: {
    ...wholeGroup,
    path: '/search/founders',
    summary: 'Every matching founder, best first',
    answer: pageOf(founderSummary),
  },
  searchThreads: {
    ...wholeGroup,
    path: '/search/threads',
    summary: 'Every matching thread, best first',
    answer: pageOf(thread),
  },
} as const satisfies EndpointGroup;
