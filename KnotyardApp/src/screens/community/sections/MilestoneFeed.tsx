import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { websitePaths } from '@knotyard/contract/website';
import { ItemList } from '../../../components/ItemList/ItemList';
import { Pill } from '../../../components/Pill';
import { ProductRow } from '../../../components/ProductRow';
import { Text } from '../../../components/Text';
import { useMilestones } from '../../../hooks/useFeeds';
import { useOpenProduct } from '../../../hooks/useProducts';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { formatAgo } from '../../../utils/formatDate';
import { formatCompactMoney } from '../../../utils/formatNumber';

export const MilestoneFeed: React.FC = () => {
  const { t } = useTranslation();
  const { openWebsite } = useWebsite();
  const openProduct = useOpenProduct();
  const read = useMilestones();

  return (
    <ItemList
      read={read}
      keyOf={({ id }) => id}
      renderItem={({ product, threshold, reachedAt }) => (
        <ProductRow
          product={product}
          badge={
            <Text variant="caption" tone="muted">
              {formatAgo(reachedAt)}
            </Text>
          }
          subtitle={undefined}
          trailing={null}
          leadsTo="screen"
          onPress={openProduct}>
          <View style={layout.row}>
            <Pill
              tone="rising"
              icon="trophy"
              label={t('community.milestones.passed', {
                amount: formatCompactMoney(threshold * 100),
              })}
            />
          </View>
        </ProductRow>
      )}
      empty={{
        icon: 'trophy',
        title: t('community.milestones.emptyTitle'),
        body: t('community.milestones.emptyBody'),
        action: {
          label: t('community.connectRevenue'),
          onPress: () => openWebsite(websitePaths.revenueSources),
        },
      }}
    />
  );
};
