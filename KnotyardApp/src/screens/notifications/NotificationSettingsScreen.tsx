import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailPage } from '../../components/DetailPage';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useNotificationPrefs } from '../../hooks/useNotifications';
import { useViewer } from '../../hooks/useViewer';
import { SignedInOnly } from '../shared/SignedInOnly';
import { EmailNeededSheet } from './EmailNeededSheet';
import { PrefTable } from './PrefTable';
import { PushNote } from './PushNote';

const Choices: React.FC = () => {
  const { t } = useTranslation();
  const read = useNotificationPrefs();
  const email = useViewer().data?.email;
  const [needsEmail, setNeedsEmail] = useState(false);

  return (
    <>
      <DetailPage read={read} skeleton={<Skeleton />}>
        {({ items }) => (
          <>
            <PushNote />
            <PrefTable
              prefs={items}
              onEmailNeeded={() => setNeedsEmail(true)}
            />
            <View>
              <Text tone="muted">{t('notifications.alwaysInApp')}</Text>
              {email ? (
                <Text tone="muted">
                  {t('notifications.mailGoesTo', { email })}
                </Text>
              ) : null}
            </View>
          </>
        )}
      </DetailPage>
      <EmailNeededSheet
        visible={needsEmail}
        onClose={() => setNeedsEmail(false)}
      />
    </>
  );
};

export const NotificationSettingsScreen: React.FC = () => {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader back title={t('notifications.settings')} />
      <SignedInOnly
        icon="bell"
        title={t('notifications.signedOutTitle')}
        body={t('notifications.signedOutBody')}>
        <Choices />
      </SignedInOnly>
    </>
  );
};
