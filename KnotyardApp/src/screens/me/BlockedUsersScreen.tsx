import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Block } from '@knotyard/contract/api/blocks';
import { space } from '@knotyard/contract/tokens';
import { Chip } from '../../components/Chip';
import { ItemList } from '../../components/ItemList/ItemList';
import { PersonRow } from '../../components/PersonRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useBlocks, useUnblock } from '../../hooks/useBlocks';
import { layout } from '../../styles/layout';
import { formatDate } from '../../utils/formatDate';
import { ReportMenu } from '../shared/ReportMenu/ReportMenu';
import { SignedInOnly } from '../shared/SignedInOnly';

const BlockedRow: React.FC<Block> = ({ blockedId, createdAt, person }) => {
  const { t } = useTranslation();
  const unblock = useUnblock();
  const isNarrow = useIsNarrow();
  const name = person.displayName;
  const unblockChip = (
    <Chip
      label={t('reports.unblock')}
      aria-label={t('reports.unblockNamed', { name })}
      disabled={unblock.disabled}
      onPress={() => unblock.mutate({ blockedId })}
    />
  );

  return (
    <PersonRow
      person={person}
      subtitle={t('reports.blockedSince', { date: formatDate(createdAt) })}
      action={
        <View style={styles.actions}>
          {!isNarrow && unblockChip}
          <ReportMenu
            plain
            targetType="person"
            targetId={blockedId}
            name={name}
          />
        </View>
      }>
      {isNarrow && <View style={layout.row}>{unblockChip}</View>}
    </PersonRow>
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

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -space.sm },
});
