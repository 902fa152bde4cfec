import type { AnswerOf } from '@knotyard/contract/endpoints';
import {
  markForTarget,
  markOne,
  markThrough,
  notificationPages,
} from '../../db/queries/notifications';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found } from '../refusal';

export const readNotifications = (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listNotifications'>>> =>
  readPage(context, notificationPages, { userId, cursor });

export const markRead = async (
  { db }: Context,
  userId: string,
  id: string,
): Promise<void> => {
  const [marked] = await db.query(markOne, { userId, id });
  found(marked, 'notification');
};

/** Takes the newest one that the reader saw, so that later ones stay unread. */
export const markReadThrough = async (
  context: Context,
  userId: string,
  id: string,
): Promise<void> => {
  await markRead(context, userId, id);
  await context.db.query(markThrough, { userId, id });
};

export const markTargetRead = async (
  { db }: Context,
  userId: string,
  targetRef: string,
): Promise<void> => {
  await db.query(markForTarget, { userId, targetRef });
};
