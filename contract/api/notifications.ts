import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import {
  byId,
  count,
  id,
  instant,
  noInput,
  opaque,
  paged,
  pageOf,
} from '../fields';

/** Counting stops here: a badge shows "99+" from then on. */
export const MAX_UNREAD_COUNT = 100;

export const notificationKind = z.enum([
  'launch_live',
  'revenue_milestone',
  'investor_watch',
  'thread_reply',
  'message',
]);
export type NotificationKind = z.infer<typeof notificationKind>;

export const notification = z
  .object({
    id,
    userId: id,
    kind: notificationKind,
    title: z.string(),
    detail: z.string(),
    targetRef: z.string().describe('The path in the app that it opens'),
    createdAt: instant,
    readAt: instant.nullable(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notification>;

const channels = z.object({ push: z.boolean(), email: z.boolean() });
export type NotificationChannel = keyof z.infer<typeof channels>;

export const notificationPref = z
  .object({ userId: id, kind: notificationKind, ...channels.shape })
  .meta({ id: 'NotificationPref' });
export type NotificationPref = z.infer<typeof notificationPref>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'private',
    summary: 'The caller’s notifications, newest first',
    input: paged,
    answer: pageOf(notification).extend({
      unreadCount: count.max(MAX_UNREAD_COUNT),
    }),
  },
  markNotificationRead: {
    method: 'POST',
    path: '/notifications/{id}/read',
    access: 'private',
    summary: 'Mark one notification read; safe to repeat',
    input: byId,
    answer: z.void(),
  },
  markAllNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'private',
    summary: 'Mark a notification and all older ones read',
    input: z.object({ throughId: id }),
    answer: z.void(),
  },
  listNotificationPrefs: {
    method: 'GET',
    path: '/me/notification-prefs',
    access: 'private',
    summary: 'Whether each kind of notification is pushed and mailed',
    input: noInput,
    answer: pageOf(notificationPref),
  },
  setNotificationPref: {
    method: 'PATCH',
    path: '/me/notification-prefs/{kind}',
    access: 'private',
    summary: 'Turn push or mail on or off for one kind',
    input: channels.partial().extend({ kind: notificationKind }),
    answer: notificationPref,
  },
  registerDevice: {
    method: 'PUT',
    path: '/devices',
    access: 'private',
    summary: 'Send pushes to this token for as long as this sign-in lasts',
    input: z.object({
      token: opaque(800),
      platform: z.enum(['ios', 'android']),
    }),
    answer: z.void(),
  },
} as const satisfies EndpointGroup;
