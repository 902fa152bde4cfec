import type { NotificationPref } from '@knotyard/contract/api/notifications';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import { prefsOfUser, upsertPref } from '../../db/queries/notificationPrefs';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { found, Refusal } from '../refusal';

export const readPrefs = async (
  { db }: Context,
  userId: string,
): Promise<JsonText<AnswerOf<'listNotificationPrefs'>>> =>
  found(await db.read(prefsOfUser, { userId }), 'account');

export const setPref = async (
  { db }: Context,
  userId: string,
  change: ValidInputOf<'setNotificationPref'>,
): Promise<NotificationPref> => {
  const user = found(await db.models.User.findByPk(userId), 'account');
  if (change.email && !user.email) {
    throw new Refusal('email_needed', 'Confirm an email address first.');
  }
  const [row] = await db.query(upsertPref, { ...change, userId });
  return found(row, 'account').saved;
};
