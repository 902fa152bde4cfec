import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CostedProduct } from '@knotyard/contract/api/products';
import { space } from '@knotyard/contract/tokens';
import { Definition } from '../../../components/Definition';
import { StatCard } from '../../../components/StatCard';
import { Text } from '../../../components/Text';
import { layout } from '../../../styles/layout';
import { formatRatio, formatRoundMoney } from '../../../utils/formatNumber';

interface CostCardsProps {
  product: CostedProduct;
}

export const CostCards: React.FC<CostCardsProps> = ({
  product: { cloudCostMonthly, cloudCostSelfReported, efficiency },
}) => {
  const { t } = useTranslation();
  if (cloudCostMonthly === null) {
    return null;
  }
  return (
    <View style={layout.grid}>
      <StatCard
        icon="cloud"
        label={t('product.cloudCost')}
        value={formatRoundMoney(cloudCostMonthly)}
        note={
          cloudCostSelfReported && (
            <Text variant="caption" tone="muted">
              {t('discover.rankings.selfReported')}
            </Text>
          )
        }
      />
      {efficiency !== null && (
        <StatCard
          icon="gauge-high"
          label={t('discover.metrics.efficiency.title')}
          value={formatRatio(efficiency)}
          note={
            <View style={styles.corner}>
              <Definition
                title={t('discover.metrics.efficiency.title')}
                body={t('discover.metrics.efficiency.body')}
              />
            </View>
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ corner: { margin: -space.sm } });
