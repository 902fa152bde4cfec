import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useNotifications } from '../../hooks/useNotifications';

export const NotificationBell: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstPage } = useNotifications();
  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      badge={firstPage?.unreadCount}
      onPress={() => navigation.navigate('NotificationCentre')}
    />
  );
};
