import React from 'react';
import { useTranslation } from 'react-i18next';
import type { RankingMetric } from '@knotyard/contract/api/rankings';
import { Definition } from './Definition';

interface MetricDefinitionProps {
  metric: RankingMetric;
}

export const MetricDefinition: React.FC<MetricDefinitionProps> = ({
  metric,
}) => {
  const { t } = useTranslation();
  return (
    <Definition
      title={t(`discover.metrics.${metric}.title`)}
      summary={t(`discover.metrics.${metric}.summary`)}
      body={t(`discover.metrics.${metric}.body`)}
    />
  );
};
