import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { byId, count, id, instant, paged, pageOf } from '../fields';
import { person } from './people';

export const article = z
  .object({
    id,
    authorId: id,
    author: person,
    title: z.string(),
    body: z.string().describe('Markdown; in a list, its opening as plain text'),
    readingMinutes: count,
    publishedAt: instant,
  })
  .meta({ id: 'Article' });
export type Article = z.infer<typeof article>;

export const articleEndpoints = {
  listArticles: {
    method: 'GET',
    path: '/articles',
    access: 'public',
    summary: 'Articles by makers, newest first',
    input: paged,
    answer: pageOf(article),
  },
  getArticle: {
    method: 'GET',
    path: '/articles/{id}',
    access: 'public',
    summary: 'An article in full',
    input: byId,
    answer: article,
  },
} as const satisfies EndpointGroup;
