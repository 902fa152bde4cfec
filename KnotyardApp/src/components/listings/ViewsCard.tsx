import React from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewTrend } from '@knotyard/contract/api/listings';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { getTrendStyle } from '../getTrendStyle';
import type { IconName } from '../Icon';
import { Pill } from '../Pill';
import { StatCard } from '../StatCard';

interface ViewsCardProps extends ViewTrend {
  icon: IconName;
  days: number;
}

export const ViewsCard: React.FC<ViewsCardProps> = ({
  icon,
  days,
  count,
  changePct,
}) => {
  const { t } = useTranslation();
  const change = Math.round(changePct ?? 0);
  const percent = formatPercent(change);

  return (
    <StatCard
      icon={icon}
      label={t('listings.views', { days })}
      value={formatNumber(count)}
      note={
        changePct !== null && (
          <Pill
            tone={getTrendStyle(change).tone}
            label={percent}
            spoken={t('listings.viewsChange', { percent, days })}
          />
        )
      }
    />
  );
};
