import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ToolPage } from '@knotyard/contract/api/tools';
import { layout } from '../../styles/layout';
import {
  formatChange,
  formatCompactMoney,
  formatNumber,
} from '../../utils/formatNumber';
import { Definition } from '../Definition';
import { getTrendStyle } from '../getTrendStyle';
import { Pill } from '../Pill';
import { StatCard } from '../StatCard';
import { Text } from '../Text';

interface ToolStatsProps {
  tool: ToolPage;
}

export const ToolStats: React.FC<ToolStatsProps> = ({
  tool: { productCount, recentChange, costBands },
}) => {
  const { t } = useTranslation();
  const [largest] = [...costBands].sort(
    (one, other) => other.productCount - one.productCount,
  );
  const change = formatChange(recentChange);

  return (
    <View>
      <View style={layout.grid}>
        <StatCard
          icon="cubes"
          label={t('stacks.tool.using')}
          value={formatNumber(productCount)}
          note={
            recentChange !== 0 && (
              <Pill
                tone={getTrendStyle(recentChange).tone}
                label={change}
                spoken={t('stacks.tool.recentChange', { change })}
              />
            )
          }
        />
        {largest?.medianCloudCost ? (
          <StatCard
            icon="cloud"
            label={t('stacks.tool.medianCostAt', {
              band: t(`stacks.band.${largest.band}`),
            })}
            value={formatCompactMoney(largest.medianCloudCost)}
            note={
              <Text variant="caption" tone="muted">
                {t('stacks.products', { count: largest.productCount })}
              </Text>
            }
          />
        ) : (
          <StatCard
            icon="cloud"
            label={t('stacks.tool.tooFew')}
            value={t('stacks.tool.noFigure')}
          />
        )}
      </View>
      <Definition
        summary={t('stacks.tool.summary')}
        title={t('stacks.tool.definitionTitle')}
        body={t('stacks.tool.definition')}
      />
    </View>
  );
};
