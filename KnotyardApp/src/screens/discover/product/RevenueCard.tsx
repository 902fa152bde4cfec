import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Product } from '@knotyard/contract/api/products';
import { websitePaths } from '@knotyard/contract/website';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Definition } from '../../../components/Definition';
import { getTrendStyle } from '../../../components/getTrendStyle';
import { MrrChart } from '../../../components/MrrChart/MrrChart';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { useViewerId } from '../../../hooks/useSession';
import { useWebsite } from '../../../hooks/useWebsite';
import { layout } from '../../../styles/layout';
import { formatAgo } from '../../../utils/formatDate';
import { formatPercent, formatRoundMoney } from '../../../utils/formatNumber';
import { useClockValue } from '../../../utils/useClock';

interface RevenueCardProps {
  product: Product;
}

const Unverified: React.FC<RevenueCardProps> = ({ product }) => {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const { openWebsite } = useWebsite();
  return (
    <Card>
      <View>
        <Text variant="rowTitle">{t('product.unverifiedTitle')}</Text>
        <Text tone="muted">{t('product.unverifiedBody')}</Text>
      </View>
      {viewerId === product.ownerId && (
        <Button
          variant="outlined"
          label={t('product.connectRevenue')}
          onPress={() => openWebsite(websitePaths.revenueSources)}
        />
      )}
    </Card>
  );
};

export const RevenueCard: React.FC<RevenueCardProps> = ({ product }) => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { verifiedMrr, mrrGrowthPct, mrrHistory, timeline } = product;
  const sources = useClockValue(now =>
    product.revenueSources
      .map(({ name, lastHeardAt }) =>
        t('product.source', { name, ago: formatAgo(lastHeardAt, now) }),
      )
      .join('; '),
  );
  if (verifiedMrr === null) {
    return <Unverified product={product} />;
  }

  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <Text tone="muted">
          {t(isNarrow ? 'product.revenueShort' : 'product.revenue')}
        </Text>
        <Pill tone="rising" icon="circle-check" label={t('product.verified')} />
      </View>
      <View style={layout.wrap}>
        <Text variant="figure">{formatRoundMoney(verifiedMrr)}</Text>
        {mrrGrowthPct !== null && (
          <Pill
            {...getTrendStyle(mrrGrowthPct)}
            label={t('common.growth', { percent: formatPercent(mrrGrowthPct) })}
          />
        )}
      </View>
      <MrrChart history={mrrHistory} timeline={timeline} />
      <Definition
        title={t('discover.metrics.mrr.title')}
        summary={t('product.verifiedBy', { sources })}
        body={t('product.revenueDefinition')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 0 } });
