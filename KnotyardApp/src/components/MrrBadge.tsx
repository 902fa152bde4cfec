import React from 'react';
import { useTranslation } from 'react-i18next';
import { formatCompactMoney } from '../utils/formatNumber';
import { Pill } from './Pill';

interface MrrBadgeProps {
  /** Null, for a product that isn't verified, shows nothing. */
  cents: number | null;
  /** "$12.4K MRR" and not just "$12.4K". */
  named?: boolean;
}

export const MrrBadge: React.FC<MrrBadgeProps> = ({ cents, named }) => {
  const { t } = useTranslation();
  if (cents === null) {
    return null;
  }
  const amount = formatCompactMoney(cents);
  return (
    <Pill
      tone="rising"
      icon="circle-check"
      label={named ? t('common.mrr', { amount }) : amount}
      spoken={t('common.verifiedMrr', { amount })}
    />
  );
};
