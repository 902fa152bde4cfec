import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ItemList } from '../../../components/ItemList/ItemList';
import { Pill } from '../../../components/Pill';
import { useMilestones } from '../../../hooks/useFeeds';
import { layout } from '../../../styles/layout';
import { formatCompactMoney } from '../../../utils/formatNumber';
import { useWebsiteAction } from '../../shared/useWebsiteAction';
import { FeedRow } from './FeedRow';

export const MilestoneFeed: React.FC = () => {
  const { t } = useTranslation();
  const connectRevenueAction = useWebsiteAction('revenueSources');
  const read = useMilestones();

  return (
    <ItemList
      read={read}
      keyOf={({ id }) => id}
      renderItem={({ product, threshold, reachedAt }) => (
        <FeedRow product={product} timestamp={reachedAt}>
          <View style={layout.row}>
            <Pill
              tone="rising"
              icon="trophy"
              label={t('community.milestones.passed', {
                amount: formatCompactMoney(threshold * 100),
              })}
            />
          </View>
        </FeedRow>
      )}
      empty={{
        icon: 'trophy',
        title: t('community.milestones.emptyTitle'),
        body: t('community.milestones.emptyBody'),
        action: connectRevenueAction,
      }}
    />
  );
};
