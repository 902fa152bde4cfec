import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Block } from '@knotyard/contract/api/blocks';
import { Chip } from '../../components/Chip';
import { ItemList } from '../../components/ItemList/ItemList';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBlocks, useUnblock } from '../../hooks/useBlocks';
import { layout } from '../../styles/layout';
import { formatDate } from '../../utils/formatDate';
import { ReportMenu } from '../shared/ReportMenu/ReportMenu';
import { SignedInOnly } from '../shared/SignedInOnly';

const BlockedRow: React.FC<Block> = ({ blockedId, createdAt, person }) => {
  const { t } = useTranslation();
  const unblock = useUnblock();
  const name = person.displayName;

  return (
    <Row
      title={name}
      subtitle={t('reports.blockedSince', { date: formatDate(createdAt) })}
      leading={<Logo round name={name} url={person.avatarUrl} />}
      action={
        <ReportMenu
          plain
          targetType="person"
          targetId={blockedId}
          name={name}
        />
      }>
      <View style={layout.row}>
        <Chip
          label={t('reports.unblock')}
          aria-label={t('reports.unblockNamed', { name })}
          disabled={unblock.disabled}
          onPress={() => unblock.mutate({ blockedId })}
        />
      </View>
    </Row>
  );
};

export const BlockedUsersScreen: React.FC = () => {
  const { t } = useTranslation();
  const read = useBlocks();

  return (
    <>
      <ScreenHeader back title={t('reports.blockedUsers')} />
      <SignedInOnly
        icon="ban"
        title={t('reports.blocksSignInTitle')}
        body={t('reports.blocksSignInBody')}>
        <ItemList
          read={read}
          keyOf={({ blockedId }) => blockedId}
          renderItem={block => <BlockedRow {...block} />}
          empty={{
            icon: 'user-shield',
            title: t('reports.noBlocksTitle'),
            body: t('reports.noBlocksBody'),
          }}
        />
      </SignedInOnly>
    </>
  );
};
