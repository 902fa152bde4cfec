import type { Page } from '@knotyard/contract/fields';
import { sharedPaths } from '@knotyard/contract/website';
import {
  type Content,
  CONTENT_KINDS,
  contentById,
  type ContentKind,
  contentPages,
  type ContentRef,
  type ContentSummary,
  setRemoved,
} from '../../db/queries/moderation/content';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { queueJob } from '../jobQueue';
import { closeEndedBoards } from '../launches/board';
import { readPage } from '../paging';
import { found, Refusal } from '../refusal';
import { type Deed, onRecord, type Operator } from './record';

export { type Content, CONTENT_KINDS, type ContentKind, type ContentSummary };

export const findContent = async (
  { db }: Context,
  ref: ContentRef,
): Promise<Content> => {
  const [row] = await db.query(contentById, ref);
  return found(row?.content, ref.kind);
};

/** All that a person has published, newest first, hidden or not. */
export const listContentOf = async (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<Page<ContentSummary>> =>
  parseJson(await readPage(context, contentPages, { userId, cursor }));

/** A product reaches no milestone while it is hidden. */
export const catchUpOnMilestones = (
  context: Context,
  productId: string,
): Promise<void> =>
  queueJob(context, 'refreshRevenue', { productId }, productId);

const dropNotifications = async (
  { db }: Context,
  { kind, id, parentId, author }: Content,
): Promise<void> => {
  const { Notification, Post } = db.models;
  if (kind === 'product') {
    await Notification.destroy({
      where: {
        userId: author.id,
        targetRef: [sharedPaths.product(id), `/me/listings/${id}`],
      },
    });
  } else if (kind === 'thread') {
    await Notification.destroy({
      where: { userId: author.id, targetRef: sharedPaths.thread(id) },
    });
  } else if (kind === 'post' && parentId) {
    // "Ada replied to your thread" stays true while any reply of hers is left.
    const repliesLeft = await Post.count({
      where: { threadId: parentId, authorId: author.id, hiddenBy: null },
    });
    if (repliesLeft === 0) {
      await Notification.destroy({
        where: { actorId: author.id, targetRef: sharedPaths.thread(parentId) },
      });
    }
  }
};

/** The database's triggers withhold or give back its Knots. */
export const moderateContent = (
  context: Context,
  operator: Operator,
  action: 'remove' | 'restore',
  ref: ContentRef,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    // Its lock also makes two operators take turns.
    await closeEndedBoards(context);
    const content = await findContent(context, ref);
    const isRemoved = action === 'remove';
    if (isRemoved === (content.state === 'removed')) {
      throw new Refusal(
        'conflict',
        isRemoved ? 'That is already removed.' : 'That isn’t removed.',
      );
    }

    await context.db.query(setRemoved, { ...ref, isRemoved });
    if (isRemoved) {
      await dropNotifications(context, content);
    } else if (ref.kind === 'product') {
      await catchUpOnMilestones(context, ref.id);
    }
    return {
      action,
      subjectType: ref.kind,
      subjectId: ref.id,
      subject: content.title,
      personId: content.author.id,
    };
  });
