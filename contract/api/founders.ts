import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { byId, count, instant, paged, pageOf } from '../fields';
import { article } from './articles';
import { investor } from './directory';
import { person, role } from './people';
import { productSummary } from './products';
import { thread } from './threads';

/** What a row shows of a founder. */
export const founderSummary = person
  .extend({ knots: count, productCount: count })
  .meta({ id: 'FounderSummary' });
export type FounderSummary = z.infer<typeof founderSummary>;

export const founder = founderSummary
  .extend({
    role,
    createdAt: instant,
    investor: investor
      .nullable()
      .describe('Their entry in the investor directory'),
    products: pageOf(productSummary),
    articles: pageOf(article),
    threads: pageOf(thread),
  })
  .meta({ id: 'Founder' });
export type Founder = z.infer<typeof founder>;

export const knotsLeader = z.object({ rank: count, founder: founderSummary });
export type KnotsLeader = z.infer<typeof knotsLeader>;

const listOfFounder = {
  method: 'GET',
  access: 'public',
  input: byId.extend(paged.shape),
} as const;

export const founderEndpoints = {
  getFounder: {
    method: 'GET',
    path: '/founders/{id}',
    access: 'public',
    summary: 'A person, with the first page of their products and writing',
    input: byId,
    answer: founder,
  },
  listFounderProducts: {
    ...listOfFounder,
    path: '/founders/{id}/products',
    summary: 'A person’s products, newest first',
    answer: founder.shape.products,
  },
  listFounderArticles: {
    ...listOfFounder,
    path: '/founders/{id}/articles',
    summary: 'A person’s articles, newest first',
    answer: founder.shape.articles,
  },
  listFounderThreads: {
    ...listOfFounder,
    path: '/founders/{id}/threads',
    summary: 'The threads that a person started, newest first',
    answer: founder.shape.threads,
  },
  listKnotsLeaders: {
    method: 'GET',
    path: '/leaderboards/knots',
    access: 'public',
    summary: 'People by Knots; of equals, whoever joined first',
    input: paged,
    answer: pageOf(knotsLeader),
  },
} as const satisfies EndpointGroup;
