import React from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePushPermission } from '../../hooks/usePush';
import { useServices } from '../../hooks/useServices';

/** Why no push will reach this phone, when none will. */
export const PushNote: React.FC = () => {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = usePushPermission();

  if (!push) {
    return (
      <Notice
        icon="bell-slash"
        title={t('notifications.noGatewayTitle')}
        detail={t('notifications.noGatewayDetail')}
      />
    );
  }
  return (
    permission === 'denied' && (
      <>
        <Notice
          icon="bell-slash"
          title={t('notifications.deniedTitle')}
          detail={t('notifications.deniedDetail')}
        />
        <Button
          variant="outlined"
          label={t('notifications.openSystemSettings')}
          onPress={() => Linking.openSettings()}
        />
      </>
    )
  );
};
