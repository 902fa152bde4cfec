import type { notificationEndpoints } from '@knotyard/contract/api/notifications';
import {
  markRead,
  markReadThrough,
  readNotifications,
} from '../services/notifications/centre';
import { readPrefs, setPref } from '../services/notifications/prefs';
import { registerDevice } from '../services/notifications/push';
import type { Routes } from './route';

export const notificationRoutes: Routes<typeof notificationEndpoints> = {
  listNotifications: ({ context, caller, input }) =>
    readNotifications(context, caller.userId, input.cursor),
  markNotificationRead: ({ context, caller, input }) =>
    markRead(context, caller.userId, input.id),
  markAllNotificationsRead: ({ context, caller, input }) =>
    markReadThrough(context, caller.userId, input.throughId),
  listNotificationPrefs: ({ context, caller }) =>
    readPrefs(context, caller.userId),
  setNotificationPref: ({ context, caller, input }) =>
    setPref(context, caller.userId, input),
  registerDevice: ({ context, caller, input }) =>
    registerDevice(context, caller, input),
};
