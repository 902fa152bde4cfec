import React, { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type RankingEntry,
  rankingMetric,
} from '@knotyard/contract/api/rankings';
import { MILESTONE_CENTS } from '@knotyard/contract/milestones';
import { FilterChips } from '../../../components/FilterChips';
import { ItemList } from '../../../components/ItemList/ItemList';
import { MetricDefinition } from '../../../components/MetricDefinition';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { type RankingFilter, useRanking } from '../../../hooks/useRankings';
import { formatCompactMoney } from '../../../utils/formatNumber';
import { useWebsiteAction } from '../../shared/useWebsiteAction';
import { RankingRow } from './RankingRow';

const keyOf = (entry: RankingEntry): string => entry.product.id;

interface RankingsProps {
  filter: RankingFilter;
  onChange: (filter: RankingFilter) => void;
}

export const Rankings: React.FC<RankingsProps> = ({ filter, onChange }) => {
  const { t } = useTranslation('translation', { keyPrefix: 'discover' });
  const { metric, minMrr } = filter;
  const ranking = useRanking(filter);

  const renderEntry = useCallback(
    (entry: RankingEntry) => <RankingRow entry={entry} metric={metric} />,
    [metric],
  );
  const connectRevenueAction = useWebsiteAction('revenueSources');
  const showAnySize = {
    label: t('rankings.showAnySize'),
    onPress: () => onChange({ metric, minMrr: 0 }),
  };

  return (
    <ItemList
      read={ranking}
      keyOf={keyOf}
      renderItem={renderEntry}
      resetKey={metric + minMrr}
      controls={
        <>
          <UnderlineTabs
            label={t('rankings.rankBy')}
            choices={rankingMetric.options.map(value => ({
              value,
              label: t(`metrics.${value}.tab`),
            }))}
            value={metric}
            onChange={chosen => onChange({ metric: chosen, minMrr })}
          />
          <FilterChips
            label={t('rankings.size')}
            choices={[0, ...MILESTONE_CENTS].map(value => ({
              value,
              label: value
                ? t('rankings.atLeast', { amount: formatCompactMoney(value) })
                : t('rankings.anySize'),
            }))}
            value={minMrr}
            onChange={chosen => onChange({ metric, minMrr: chosen })}
          />
        </>
      }
      header={<MetricDefinition metric={metric} />}
      empty={{
        icon: 'ranking-star',
        title: t('rankings.emptyTitle'),
        body: t(minMrr ? 'rankings.emptySizeBody' : 'rankings.emptyBody'),
        action: minMrr ? showAnySize : connectRevenueAction,
      }}
    />
  );
};
