import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { byId, count, id, instant, paged, pageOf } from '../fields';
import { person } from './people';
import { voteTally } from './votes';

export const threadKind = z.enum(
  ['discussion', 'question', 'ama'],
  'Choose a discussion, a question or an AMA.',
);
export type ThreadKind = z.infer<typeof threadKind>;

export const threadSort = z.enum(['newest', 'top']);
export type ThreadSort = z.infer<typeof threadSort>;

export const postSort = z.enum(['oldest', 'newest', 'top']);
export type PostSort = z.infer<typeof postSort>;

export const thread = voteTally
  .extend({
    id,
    authorId: id,
    author: person,
    kind: threadKind,
    title: z.string(),
    body: z.string().describe('Plain text; in a list, only its opening'),
    replyCount: count,
    createdAt: instant,
  })
  .meta({ id: 'Thread' });
export type Thread = z.infer<typeof thread>;

export const post = voteTally
  .extend({
    id,
    threadId: id,
    authorId: id,
    author: person,
    body: z.string().describe('Plain text'),
    createdAt: instant,
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof post>;

const postsOfThread = byId.extend({ sort: postSort.default('oldest') });

export const threadEndpoints = {
  listThreads: {
    method: 'GET',
    path: '/threads',
    access: 'public',
    summary: 'Discussions, questions and AMAs',
    input: paged.extend({
      kind: threadKind.optional(),
      sort: threadSort.default('newest'),
    }),
    answer: pageOf(thread),
  },
  getThread: {
    method: 'GET',
    path: '/threads/{id}',
    access: 'public',
    summary: 'A thread in full, with the first page of its posts',
    input: postsOfThread,
    answer: thread.extend({ posts: pageOf(post) }),
  },
  listPosts: {
    method: 'GET',
    path: '/threads/{id}/posts',
    access: 'public',
    summary: 'The posts of a thread',
    input: postsOfThread.extend(paged.shape),
    answer: pageOf(post),
  },
} as const satisfies EndpointGroup;
