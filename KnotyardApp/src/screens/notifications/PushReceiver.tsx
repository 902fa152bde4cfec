import React, { useCallback, useContext, useState } from 'react';
import {
  NavigationContainerRefContext,
  useLinkBuilder,
} from '@react-navigation/native';
import { useOpenNotification } from '../../hooks/useNotifications';
import { useDeviceRegistration, usePushMessages } from '../../hooks/usePush';
import type { PushMessage } from '../../services/pushGateway';
import { PushBanner } from './PushBanner';

/** Opens a tapped push, and offers one that arrives while the app is in use. */
export const PushReceiver: React.FC = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const { buildHref } = useLinkBuilder();
  const openNotification = useOpenNotification();
  const [offered, setOffered] = useState<PushMessage>();

  const handleClose = useCallback(() => setOffered(undefined), []);

  const handleOpen = ({ notificationId, targetRef }: PushMessage): void => {
    handleClose();
    openNotification({ id: notificationId, targetRef, readAt: null });
  };

  const isOnScreen = ({ targetRef }: PushMessage): boolean => {
    const route = navigation?.getCurrentRoute();
    return route?.name === 'Conversation'
      ? buildHref(route.name, route.params) === targetRef
      : route?.name === 'NotificationCentre';
  };

  useDeviceRegistration();
  usePushMessages(message => {
    if (message.wasTapped) {
      handleOpen(message);
    } else if (!isOnScreen(message)) {
      setOffered(message);
    }
  });

  return (
    offered && (
      <PushBanner message={offered} onOpen={handleOpen} onClose={handleClose} />
    )
  );
};
