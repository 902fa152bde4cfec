import React from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../../components/ItemList/ItemList';
import { MetricDefinition } from '../../../components/MetricDefinition';
import { useRanking } from '../../../hooks/useRankings';
import { RankingRow } from '../../discover/rankings/RankingRow';
import { useWebsiteAction } from '../../shared/useWebsiteAction';

export const GrowthLeaders: React.FC = () => {
  const { t } = useTranslation();
  const connectRevenueAction = useWebsiteAction('revenueSources');
  const read = useRanking({ metric: 'growth', minMrr: 0 });

  return (
    <ItemList
      read={read}
      header={<MetricDefinition metric="growth" />}
      keyOf={({ product }) => product.id}
      renderItem={entry => <RankingRow entry={entry} metric="growth" />}
      empty={{
        icon: 'arrow-trend-up',
        title: t('community.leaderboards.growthEmptyTitle'),
        body: t('community.leaderboards.growthEmptyBody'),
        action: connectRevenueAction,
      }}
    />
  );
};
