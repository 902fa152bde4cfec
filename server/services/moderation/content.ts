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
import {
  syncProductNotifications,
  syncThreadNotifications,
} from '../../db/queries/moderation/notifications';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { getProductTargetRefs } from '../notifications/targets';
import { queueJob } from '../jobQueue';
import { readPage } from '../paging';
import { found, Refusal } from '../refusal';
import { type AuditEvent, runAudited, type Operator } from './auditLog';
import { acquireModerationLocks } from './locks';

export { type Content, CONTENT_KINDS, type ContentKind, type ContentSummary };

export const getContent = async (
  { db }: Context,
  ref: ContentRef,
): Promise<Content> => {
  const [row] = await db.query(contentById, ref);
  return found(row?.content, ref.kind);
};

/** Newest first. Includes removed and hidden content. */
export const listContentByAuthor = async (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<Page<ContentSummary>> =>
  parseJson(await readPage(context, contentPages, { userId, cursor }));

/** Records the milestones that were skipped while the product was hidden. */
export const queueRevenueRefresh = (
  context: Context,
  productId: string,
): Promise<void> =>
  queueJob(context, 'refreshRevenue', { productId }, productId);

/** Hides or unhides the notifications that refer to the content. */
const syncNotifications = async (
  { db }: Context,
  { kind, id, parentId }: Content,
): Promise<void> => {
  if (kind === 'product') {
    await db.query(syncProductNotifications, {
      productId: id,
      targetRefs: getProductTargetRefs(id),
    });
  } else if (kind === 'thread' || kind === 'post') {
    const threadId = parentId ?? id;
    await db.query(syncThreadNotifications, {
      threadId,
      targetRef: sharedPaths.thread(threadId),
    });
  }
};

/** Database triggers update the Knots, reply counts and search index. */
export const moderateContent = (
  context: Context,
  operator: Operator,
  action: 'remove' | 'restore',
  ref: ContentRef,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    await acquireModerationLocks(context);
    const content = await getContent(context, ref);
    const isRemoved = action === 'remove';
    if (isRemoved === (content.state === 'removed')) {
      throw new Refusal(
        'conflict',
        isRemoved ? 'That is already removed.' : 'That isn’t removed.',
      );
    }

    await context.db.query(setRemoved, { ...ref, isRemoved });
    await syncNotifications(context, content);
    if (action === 'restore' && ref.kind === 'product') {
      await queueRevenueRefresh(context, ref.id);
    }
    return {
      action,
      subjectType: ref.kind,
      subjectId: ref.id,
      subject: content.title,
      personId: content.author.id,
    };
  });
