import { notificationKind } from '@knotyard/contract/api/notifications';
import { findCaller, startSession } from '../../services/accounts/sessions';
import { notify } from '../../services/notifications/notify';
import { createApiClient } from './apiClient';

export const tell = (server, member, fields = {}) =>
  notify(server.context, {
    userId: member.id,
    kind: 'message',
    title: 'Bo sent you a message',
    detail: 'Tuesday works for me',
    targetRef: '/conversations/1',
    ...fields,
  });

/** Gives a member a phone, and turns mail on for every kind. */
export const turnEverythingOn = async ({ id, api }) => {
  await api.registerDevice({ token: `phone-${id}`, platform: 'ios' });
  for (const kind of notificationKind.options) {
    await api.setNotificationPref({ kind, email: true });
  }
};

/** The same member, signed in on one more device. */
export const onAnotherPhone = async ({ context, url }, member) => {
  const token = await startSession(context, {
    userId: member.id,
    device: 'Another phone',
  });
  return {
    ...member,
    token,
    caller: await findCaller(context, token),
    api: createApiClient(url, token),
  };
};
