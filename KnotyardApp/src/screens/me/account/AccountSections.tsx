import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { WebsiteRow } from './WebsiteRow';

interface AccountSectionsProps {
  viewerId: string;
  email?: string;
  showsInvesting: boolean;
}

export const AccountSections: React.FC<AccountSectionsProps> = ({
  viewerId,
  email,
  showsInvesting,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Section title={t('me.account')}>
        <RowGroup>
          <Row
            title={t('me.publicPage')}
            leading={<IconDisc icon="user" />}
            leadsTo="screen"
            onPress={() => navigation.navigate('Founder', { id: viewerId })}
          />
          <Row
            title={t('me.notificationSettings')}
            leading={<IconDisc icon="bell" />}
            leadsTo="screen"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <Row
            title={t('me.blockedUsers')}
            leading={<IconDisc icon="ban" />}
            leadsTo="screen"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <WebsiteRow page="security" subtitle={email} />
          <WebsiteRow page="revenueSources" />
          {showsInvesting && <WebsiteRow page="investing" />}
        </RowGroup>
      </Section>
      <Section title={t('me.yourData')}>
        <RowGroup>
          <WebsiteRow page="exportData" />
          <WebsiteRow page="deleteAccount" />
        </RowGroup>
      </Section>
    </>
  );
};
