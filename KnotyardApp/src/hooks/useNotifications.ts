import { useCallback } from 'react';
import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type {
  Notification,
  NotificationChannel,
} from '@knotyard/contract/api/notifications';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { failedWith } from '../services/apiError';
import type { Read } from '../types/reads';
import { describeError } from '../utils/describeError';
import { useCache } from './useCache';
import { type PagedRead, usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useToast } from './useToast';
import { useWrite, type Write } from './useWrite';

/** The bell reads this too, so the centre opens with its first page at hand. */
export const useNotifications = (): PagedRead<'listNotifications'> =>
  usePagedRead('listNotifications', {});

export const useMarkAllRead = (): Write<'markAllNotificationsRead'> =>
  useWrite('markAllNotificationsRead', { refreshes: ['listNotifications'] });

type Openable = Pick<Notification, 'id' | 'targetRef' | 'readAt'>;

/** Goes to a notification's target, and marks it read. */
export const useOpenNotification = (): ((notification: Openable) => void) => {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const showToast = useToast();
  const { mutate: markRead } = useWrite('markNotificationRead', {
    refreshes: ['listNotifications'],
    quiet: true,
  });

  return useCallback(
    ({ id, targetRef, readAt }) => {
      if (!readAt) {
        markRead({ id });
      }
      try {
        linkTo(targetRef);
      } catch {
        showToast(t('notifications.needsNewerApp'));
      }
    },
    [linkTo, markRead, showToast, t],
  );
};

export const useNotificationPrefs = (): Read<
  AnswerOf<'listNotificationPrefs'>
> => useRead('listNotificationPrefs', {});

export const useSetNotificationPref = (
  channel: NotificationChannel,
  onEmailNeeded: () => void,
): Write<'setNotificationPref'> => {
  const cache = useCache();
  const showToast = useToast();

  return useWrite('setNotificationPref', {
    refreshes: ['listNotificationPrefs'],
    quiet: true,
    onSuccess: saved =>
      cache.update('listNotificationPrefs', {}, list => ({
        ...list,
        items: list.items.map(pref =>
          pref.kind === saved.kind
            ? { ...pref, [channel]: saved[channel] }
            : pref,
        ),
      })),
    onError: error =>
      failedWith(error, 'email_needed')
        ? onEmailNeeded()
        : showToast(describeError(error)),
  });
};
