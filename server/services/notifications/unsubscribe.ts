import {
  type NotificationKind,
  notificationKind,
} from '@knotyard/contract/api/notifications';
import { hashToken, keyedHash } from '../accounts/tokens';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { setPref } from './prefs';

export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** Each completes "Knotyard emails you when…". */
export const OCCASIONS: Record<NotificationKind, string> = {
  launch_live: 'your launch goes live',
  revenue_milestone: 'you reach a revenue milestone',
  investor_watch: 'an investor starts watching',
  thread_reply: 'someone replies to your thread',
  message: 'you get a new message',
};

interface Subscription {
  userId: string;
  kind: NotificationKind;
}

const sign = (context: Context, subject: string): string =>
  `${subject}.${keyedHash(context, 'unsubscribe', subject)}`;

/** It never expires, and all that it can do is turn one kind of mail off. */
export const unsubscribeUrl = (
  context: Context,
  { userId, kind }: Subscription,
): string => {
  const token = sign(context, `${userId}.${kind}`);
  return `${context.settings.PUBLIC_URL}${UNSUBSCRIBE_PATH}?token=${token}`;
};

export const readUnsubscribeToken = (
  context: Context,
  token: string,
): Subscription => {
  const [userId = '', kind] = token.split('.');
  // Hashes are compared, so that the time taken tells nothing of the signature.
  if (hashToken(token) !== hashToken(sign(context, `${userId}.${kind}`))) {
    throw new Refusal(
      'invalid',
      'This link isn’t complete. You can turn emails off in the app, under Notification settings.',
    );
  }
  return { userId, kind: notificationKind.parse(kind) };
};

export const unsubscribe = async (
  context: Context,
  token: string,
): Promise<Subscription> => {
  const { userId, kind } = readUnsubscribeToken(context, token);
  return setPref(context, userId, { kind, email: false });
};
