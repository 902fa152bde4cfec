import React from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceChange } from '@knotyard/contract/api/tools';
import { formatPercent } from '../../utils/formatNumber';
import { Pill } from '../Pill';

interface PricePillProps {
  change: PriceChange;
}

/** Coloured for the one who pays: a cut is the good news. */
export const PricePill: React.FC<PricePillProps> = ({
  change: { oldPrice, newPrice, changePct },
}) => {
  const { t } = useTranslation();
  return (
    <Pill
      tone={newPrice < oldPrice ? 'rising' : 'falling'}
      label={
        changePct === null
          ? t('stacks.prices.nowPaid')
          : formatPercent(changePct)
      }
    />
  );
};
