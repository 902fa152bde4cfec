import React, { memo } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CostedProduct } from '@knotyard/contract/api/products';
import type {
  RankingEntry,
  RankingMetric,
} from '@knotyard/contract/api/rankings';
import { MrrBadge } from '../../../components/MrrBadge';
import { ProductRow } from '../../../components/ProductRow';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useOpenPage } from '../../../hooks/useSummaries';
import { layout } from '../../../styles/layout';
import {
  formatCompactMoney,
  formatPercent,
  formatRatio,
  formatRoundMoney,
} from '../../../utils/formatNumber';

type Line = string | false;

/** The figure that a product is ranked by, then the notes under it. */
const FIGURES: Record<
  RankingMetric,
  (product: CostedProduct, t: TFunction, isNarrow: boolean) => Line[]
> = {
  mrr: ({ verifiedMrr }, t, isNarrow) => [
    verifiedMrr !== null &&
      (isNarrow
        ? formatCompactMoney(verifiedMrr)
        : formatRoundMoney(verifiedMrr)),
    t(isNarrow ? 'product.verified' : 'discover.rankings.verifiedMrr'),
  ],
  growth: ({ mrrGrowthPct }, t) => [
    mrrGrowthPct !== null && formatPercent(mrrGrowthPct),
    t('discover.rankings.overThreeMonths'),
  ],
  efficiency: ({ efficiency, cloudCostMonthly, cloudCostSelfReported }, t) => [
    efficiency !== null && formatRatio(efficiency),
    cloudCostMonthly !== null &&
      t('discover.rankings.cost', {
        amount: formatCompactMoney(cloudCostMonthly),
      }),
    cloudCostSelfReported && t('discover.rankings.selfReported'),
  ],
};

interface RankingRowProps {
  entry: RankingEntry;
  metric: RankingMetric;
}

export const RankingRow: React.FC<RankingRowProps> = memo(
  ({ entry: { rank, product }, metric }) => {
    const { t } = useTranslation();
    const isNarrow = useIsNarrow();
    const [figure, ...notes] = FIGURES[metric](product, t, isNarrow);

    return (
      <ProductRow
        rank={rank}
        product={product}
        subtitle={metric === 'mrr' ? product.tagline : undefined}
        badge={null}
        trailing={
          <>
            <Text variant="rowTitle">{figure}</Text>
            {notes.map(
              note =>
                note && (
                  <Text key={note} variant="caption" tone="muted">
                    {note}
                  </Text>
                ),
            )}
          </>
        }
        onPress={useOpenPage('Product')}>
        {metric !== 'mrr' && (
          <View style={layout.row}>
            <MrrBadge named={!isNarrow} cents={product.verifiedMrr} />
          </View>
        )}
      </ProductRow>
    );
  },
);
