import type { PushGateway } from '@knotyard/app/src/services/pushGateway';
import { createSavedSession } from '@knotyard/app/src/services/savedSession';
import type { Services } from '@knotyard/app/src/services/services';
import type { NotificationKind } from '@knotyard/contract/api/notifications';

/** Registers nothing, and raises each new in-app notification as a push. */
const createLocalPushGateway = (services: Services): PushGateway => {
  const savedSession = createSavedSession(services);

  const wantsPush = async (kind: NotificationKind): Promise<boolean> => {
    const token = (await savedSession.load())?.token;
    return services.api.call('listNotificationPrefs', {}, { token }).then(
      ({ items }) => items.some(pref => pref.kind === kind && pref.push),
      () => false,
    );
  };

  return {
    register: async () => null,
    permissionState: async () => 'granted',
    onReceive: handler =>
      services.liveEvents.subscribe(async ({ event, data }) => {
        if (event === 'notification.new' && (await wantsPush(data.kind))) {
          handler({ ...data, notificationId: data.id, wasTapped: false });
        }
      }),
  };
};

export const withLocalPush = (services: Services): Services => ({
  ...services,
  push: createLocalPushGateway(services),
});
