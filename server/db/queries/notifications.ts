import {
  MAX_UNREAD_COUNT,
  type Notification,
  type NotificationKind,
} from '@knotyard/contract/api/notifications';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { NOW, statement } from '../statement';
import { eitherBlocks } from './blocks';
import { isoInstant, jsonObject } from './json';
import { wants } from './notificationPrefs';
import { pageQuery } from './page';
import { isLiveSession } from './sessions';

const NOTIFICATION = jsonObject<Notification>({
  id: 'notice.id::text',
  userId: 'notice.user_id::text',
  kind: 'notice.kind',
  title: 'notice.title',
  detail: 'notice.detail',
  targetRef: 'notice.target_ref',
  createdAt: isoInstant('notice.created_at'),
  readAt: isoInstant('notice.read_at'),
});

// Written so, each short list is hashed once, and not probed for every row.
const mayReach = (actorId: string, userId: string): string => `(
  ${eitherBlocks(actorId, userId)}
  or ${actorId} in (select id from users where suspended_at is not null)
) is not true`;

const IN_VIEW = `not notice.hidden
  and ${mayReach('notice.actor_id', 'notice.user_id')}`;
const MINE_IN_VIEW = `notice.user_id = $userId::bigint and not notice.hidden
  and ${mayReach('notice.actor_id', '$userId::bigint')}`;
const WANTS_PUSH = wants('push', 'notice.user_id', 'notice.kind');
const WANTS_MAIL = wants('email', 'notice.user_id', 'notice.kind');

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

export const insertNotification = statement<
  Notice,
  { notification: Notification; deviceIds: string[]; wantsMail: boolean }
>(`
  insert into notifications as notice
    (user_id, actor_id, kind, title, detail, target_ref, created_at)
  select $userId::bigint, $actorId::bigint, $kind, $title, $detail, $targetRef, ${NOW}
  where ${mayReach('$actorId::bigint', '$userId::bigint')}
  returning ${NOTIFICATION} as notification, ${WANTS_MAIL} as "wantsMail",
    array(
      select device.id
      from devices device join sessions session on session.id = device.session_id
      where session.user_id = notice.user_id and ${WANTS_PUSH}
    ) as "deviceIds"`);

export const notificationPages = pageQuery<
  { userId: string },
  AnswerOf<'listNotifications'>
>({
  item: NOTIFICATION,
  from: 'notifications notice',
  where: MINE_IN_VIEW,
  key: { 'notice.created_at': 'timestamptz', 'notice.id': 'bigint' },
  direction: 'desc',
  beside: {
    unreadCount: `(select count(*) from (
      select from notifications notice
      where ${MINE_IN_VIEW} and notice.read_at is null
      limit ${MAX_UNREAD_COUNT}) unread)`,
  },
});

export const markOne = statement<{ userId: string; id: string }, object>(`
  update notifications set read_at = coalesce(read_at, ${NOW})
  where user_id = $userId and id = $id
  returning id`);

const markUnread = (condition: string): string => `
  update notifications set read_at = ${NOW}
  where user_id = $userId and read_at is null and ${condition}`;

export const markThrough = statement<{ userId: string; id: string }>(
  markUnread(`(created_at, id) <= (
    select created_at, id from notifications where id = $id)`),
);

export const markForTarget = statement<{ userId: string; targetRef: string }>(
  markUnread('target_ref = $targetRef'),
);

// A job may wait for days, so these two ask afresh whether it should go out.

export const duePush = statement<
  { notificationId: string; deviceId: string },
  { notification: Notification; token: string; platform: string }
>(`
  select ${NOTIFICATION} as notification, device.token, device.platform
  from notifications notice
    join sessions session on session.user_id = notice.user_id
    join devices device on device.session_id = session.id
  where notice.id = $notificationId and device.id = $deviceId
    and ${isLiveSession('session')} and ${WANTS_PUSH} and ${IN_VIEW}`);

export const dueMail = statement<
  { notificationId: string },
  { notification: Notification; email: string }
>(`
  select ${NOTIFICATION} as notification, owner.email
  from notifications notice join users owner on owner.id = notice.user_id
  where notice.id = $notificationId and ${WANTS_MAIL} and ${IN_VIEW}
    and owner.email is not null and owner.suspended_at is null`);
