import {
  insertNotification,
  type Notice,
} from '../../db/queries/notifications';
import type { Context } from '../context';
import { queueJob } from '../jobQueue';

const DETAIL_LENGTH = 160;

const excerptOf = (text: string): string => {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > DETAIL_LENGTH
    ? `${characters.slice(0, DETAIL_LENGTH).join('').trimEnd()}…`
    : characters.join('');
};

/**
 * Call it inside the transaction that causes the notice. It does nothing when
 * either person has blocked the other, and keeps only the start of `detail`.
 */
export const notify = (context: Context, notice: Notice): Promise<void> =>
  context.db.transaction(async () => {
    const [made] = await context.db.query(insertNotification, {
      ...notice,
      detail: excerptOf(notice.detail),
    });
    if (!made) {
      return;
    }
    const notificationId = made.notification.id;
    for (const deviceId of made.deviceIds) {
      await queueJob(context, 'pushNotification', { notificationId, deviceId });
    }
    if (made.wantsMail) {
      await queueJob(context, 'mailNotification', { notificationId });
    }
    context.live.publish('notification.new', made.notification, notice.userId);
  });
