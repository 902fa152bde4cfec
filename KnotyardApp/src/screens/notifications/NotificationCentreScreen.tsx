import React from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useViewerId } from '../../hooks/useSession';
import type { ScreenProps } from '../../types/routes';
import { SignedInOnly } from '../shared/SignedInOnly';
import { NotificationList } from './NotificationList';

export const NotificationCentreScreen: React.FC<
  ScreenProps<'NotificationCentre'>
> = ({ navigation }) => {
  const { t } = useTranslation();
  const isSignedIn = useViewerId() !== null;

  return (
    <>
      <ScreenHeader
        back
        title={t('notifications.title')}
        actions={
          isSignedIn && (
            <IconButton
              icon="gear"
              label={t('notifications.settings')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )
        }
      />
      <SignedInOnly
        icon="bell"
        title={t('notifications.signedOutTitle')}
        body={t('notifications.signedOutBody')}>
        <NotificationList />
      </SignedInOnly>
    </>
  );
};
