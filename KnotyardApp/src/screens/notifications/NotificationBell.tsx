import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

export const NotificationBell: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      onPress={() => navigation.navigate('NotificationCentre')}
    />
  );
};
