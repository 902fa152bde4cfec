import type {
  Post,
  PostSort,
  Thread,
  ThreadKind,
  ThreadSort,
} from '@knotyard/contract/api/threads';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import type { Page } from '@knotyard/contract/fields';
import { type JsonText, type Statement, statement } from '../../statement';
import { type Fields, isoInstant, jsonObject } from '../json';
import { type KeyType, type PageQuery, pageQuery } from '../page';
import { tallyFields } from '../presenters';
import { bylineFields, openingOf, writingInView } from './writing';

const THREADS =
  'threads thread join users author on author.id = thread.author_id';
const IN_VIEW = writingInView('thread', 'author');
const THE_THREAD = `from ${THREADS} where thread.id = $id and ${IN_VIEW}`;

export const threadFields = (
  thread: string,
  author: string,
): Fields<Thread> => ({
  id: `${thread}.id::text`,
  ...bylineFields(author),
  kind: `${thread}.kind`,
  title: `${thread}.title`,
  body: openingOf(`${thread}.body`),
  replyCount: `${thread}.reply_count`,
  createdAt: isoInstant(`${thread}.created_at`),
  ...tallyFields(thread),
});

const THREAD_KEYS: Record<ThreadSort, Record<string, KeyType>> = {
  newest: { 'thread.created_at': 'timestamptz', 'thread.id': 'bigint' },
  top: { 'thread.upvotes': 'bigint', 'thread.id': 'bigint' },
};

const threadsBy = <Parameters extends object>(
  sort: ThreadSort,
  filter = 'true',
): PageQuery<Parameters, Page<Thread>> =>
  pageQuery({
    item: jsonObject(threadFields('thread', 'author')),
    from: THREADS,
    where: `${filter} and ${IN_VIEW}`,
    key: THREAD_KEYS[sort],
    direction: 'desc',
  });

export const threadPages = {
  newest: threadsBy('newest'),
  top: threadsBy('top'),
};

export const threadPagesOfKind = {
  newest: threadsBy<{ kind: ThreadKind }>('newest', 'thread.kind = $kind'),
  top: threadsBy<{ kind: ThreadKind }>('top', 'thread.kind = $kind'),
};

export const founderThreadPages = threadsBy<{ id: string }>(
  'newest',
  'thread.author_id = $id',
);

interface ThreadReads {
  posts: PageQuery<{ id: string }, Page<Post>>;
  whole: Statement<{ id: string }, JsonText<AnswerOf<'getThread'>>>;
}

const withPostsBy = (
  key: Record<string, KeyType>,
  direction: 'asc' | 'desc',
): ThreadReads => {
  const posts: ThreadReads['posts'] = pageQuery({
    item: jsonObject<Post>({
      id: 'post.id::text',
      threadId: 'post.thread_id::text',
      ...bylineFields('replier'),
      body: 'post.body',
      createdAt: isoInstant('post.created_at'),
      ...tallyFields('post'),
    }),
    from: 'posts post join users replier on replier.id = post.author_id',
    where: `post.thread_id = $id and ${writingInView('post', 'replier')}
      and exists (select ${THE_THREAD})`,
    key: { ...key, 'post.id': 'bigint' },
    direction,
  });
  const answer = jsonObject<AnswerOf<'getThread'>>({
    ...threadFields('thread', 'author'),
    body: 'thread.body',
    posts: posts.nested,
  });
  return { posts, whole: statement(`select ${answer} ${THE_THREAD}`) };
};

export const threadReads: Record<PostSort, ThreadReads> = {
  oldest: withPostsBy({ 'post.created_at': 'timestamptz' }, 'asc'),
  newest: withPostsBy({ 'post.created_at': 'timestamptz' }, 'desc'),
  top: withPostsBy({ '-post.upvotes': 'bigint' }, 'asc'),
};

export const holdThreadForReply = statement<
  { id: string },
  { authorId: string; title: string }
>(`
  select thread.author_id as "authorId", thread.title ${THE_THREAD}
  for key share of thread`);
