import React from 'react';
import { useTranslation } from 'react-i18next';
import { Definition } from '../../../components/Definition';
import { ItemList } from '../../../components/ItemList/ItemList';
import { useRanking } from '../../../hooks/useRankings';
import { RankingRow } from '../../discover/rankings/RankingRow';
import { useConnectRevenueAction } from '../../shared/useConnectRevenueAction';

export const GrowthLeaders: React.FC = () => {
  const { t } = useTranslation();
  const connectRevenue = useConnectRevenueAction();
  const read = useRanking({ metric: 'growth', minMrr: 0 });

  return (
    <ItemList
      read={read}
      header={
        <Definition
          title={t('discover.metrics.growth.title')}
          summary={t('discover.metrics.growth.summary')}
          body={t('discover.metrics.growth.body')}
        />
      }
      keyOf={({ product }) => product.id}
      renderItem={entry => <RankingRow entry={entry} metric="growth" />}
      empty={{
        icon: 'arrow-trend-up',
        title: t('community.leaderboards.growthEmptyTitle'),
        body: t('community.leaderboards.growthEmptyBody'),
        action: connectRevenue,
      }}
    />
  );
};
