import type { NotificationKind } from '@knotyard/contract/api/notifications';
import type { Context } from '../context';

export interface Notice {
  userId: string;
  /** The person who caused it, if one did. */
  actorId?: string;
  kind: NotificationKind;
  title: string;
  detail: string;
  /** The path in the app that it opens. */
  targetRef: string;
}

/** Call it inside the transaction that causes the notice. */
export const notify = async (
  { db, clock }: Context,
  notice: Notice,
): Promise<void> => {
  await db.models.Notification.create({ ...notice, createdAt: clock() });
};
