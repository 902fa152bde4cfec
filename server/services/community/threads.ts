import { type Thread, threadKind } from '@knotyard/contract/api/threads';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import { line, type Page, prose } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { sharedPaths } from '@knotyard/contract/website';
import { z } from 'zod';
import type { ThreadRow } from '../../db/models/thread';
import {
  threadPages,
  threadPagesOfKind,
  threadReads,
} from '../../db/queries/community/threads';
import { lockVotes } from '../../db/queries/moderation/accounts';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found, parseInput } from '../refusal';
import { requireAuthor, type WritingRef } from './authorship';

const threadInput = z.object({
  kind: threadKind,
  title: line(MAX_LENGTH.title),
  // A question often fits in its title.
  body: prose(MAX_LENGTH.post, 0).default(''),
});
export type ThreadInput = z.input<typeof threadInput>;

export const startThread = async (
  { db, clock, rateLimiter }: Context,
  authorId: string,
  input: ThreadInput,
): Promise<ThreadRow> => {
  await rateLimiter.consume('posts', authorId);
  return db.models.Thread.create({
    ...parseInput(threadInput, input),
    authorId,
    createdAt: clock(),
  });
};

/** Also deletes its posts, their votes and the notifications that target it. */
export const removeThread = (
  { db }: Context,
  { id, userId }: WritingRef,
): Promise<void> =>
  db.transaction(async () => {
    requireAuthor(await db.models.Thread.findByPk(id), userId, 'thread');
    await db.query(lockVotes, {});
    await db.models.Thread.destroy({ where: { id } });
    await db.models.Notification.destroy({
      where: { userId, targetRef: sharedPaths.thread(id) },
    });
  });

export const readThreads = (
  context: Context,
  { kind, sort, cursor }: ValidInputOf<'listThreads'>,
): Promise<JsonText<Page<Thread>>> =>
  kind
    ? readPage(context, threadPagesOfKind[sort], { kind, cursor })
    : readPage(context, threadPages[sort], { cursor });

export const readThread = async (
  { db }: Context,
  { id, sort }: ValidInputOf<'getThread'>,
): Promise<JsonText<AnswerOf<'getThread'>>> =>
  found(await db.read(threadReads[sort].whole, { id }), 'thread');
