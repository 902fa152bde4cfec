import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '@knotyard/contract/api/people';
import { Pill } from '../Pill';

interface InvestorBadgeProps {
  of: { role: Role } | null;
}

export const isInvestor = (person: InvestorBadgeProps['of']): boolean =>
  person !== null && person.role !== 'founder';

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
