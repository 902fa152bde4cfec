import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '@knotyard/contract/api/people';
import { isInvestor } from '../../utils/isInvestor';
import { Pill } from '../Pill';

interface InvestorBadgeProps {
  of: { role: Role } | null;
}

export const InvestorBadge: React.FC<InvestorBadgeProps> = ({ of: person }) => {
  const { t } = useTranslation();
  return (
    isInvestor(person) && (
      <Pill
        tone="rising"
        icon="circle-check"
        label={t('inbox.investor')}
        spoken={t('inbox.verifiedInvestor')}
      />
    )
  );
};
