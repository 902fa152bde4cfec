import type { Post } from '@knotyard/contract/api/threads';
import type { ValidInputOf } from '@knotyard/contract/endpoints';
import { type Page, prose } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { sharedPaths } from '@knotyard/contract/website';
import { z } from 'zod';
import type { PostRow } from '../../db/models/post';
import {
  holdThreadForReply,
  threadReads,
} from '../../db/queries/community/threads';
import { lockVotes } from '../../db/queries/moderation/accounts';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { notify } from '../notifications/notify';
import { readPage } from '../paging';
import { found, parseInput } from '../refusal';
import { requireAuthor, type WritingRef } from './authorship';

const postInput = z.object({ body: prose(MAX_LENGTH.post) });

export const replyToThread = async (
  context: Context,
  { id, userId }: WritingRef,
  input: z.input<typeof postInput>,
): Promise<PostRow> => {
  const { db, clock, rateLimiter } = context;
  await rateLimiter.consume('posts', userId);
  const { body } = parseInput(postInput, input);
  return db.transaction(async () => {
    const [held] = await db.query(holdThreadForReply, { id });
    const thread = found(held, 'thread');
    const post = await db.models.Post.create({
      threadId: id,
      authorId: userId,
      body,
      createdAt: clock(),
    });
    if (thread.authorId !== userId) {
      const replier = found(await db.models.User.findByPk(userId), 'account');
      await notify(context, {
        userId: thread.authorId,
        actorId: userId,
        kind: 'thread_reply',
        title: `${replier.displayName} replied to your thread`,
        // Not the reply's own words, which would outlive its removal.
        detail: thread.title,
        targetRef: sharedPaths.thread(id),
      });
    }
    return post;
  });
};

export const removePost = async (
  { db }: Context,
  { id, userId }: WritingRef,
): Promise<void> =>
  db.transaction(async () => {
    requireAuthor(await db.models.Post.findByPk(id), userId, 'reply');
    await db.query(lockVotes, {});
    await db.models.Post.destroy({ where: { id } });
  });

export const readPosts = (
  context: Context,
  { id, sort, cursor }: ValidInputOf<'listPosts'>,
): Promise<JsonText<Page<Post>>> =>
  readPage(context, threadReads[sort].posts, { id, cursor });
