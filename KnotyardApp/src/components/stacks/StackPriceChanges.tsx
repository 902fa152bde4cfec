import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StackPriceChange } from '@knotyard/contract/api/tools';
import { joinDetails } from '../../utils/joinDetails';
import { useToday } from '../../utils/useClock';
import { Logo } from '../Logo';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { PricePill } from './PricePill';
import { describeDate, describePrices } from './priceWords';
import { QuietCard } from './QuietCard';

interface StackPriceChangesProps {
  changes: StackPriceChange[];
  onOpenTool: (id: string) => void;
}

export const StackPriceChanges: React.FC<StackPriceChangesProps> = ({
  changes,
  onOpenTool,
}) => {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Section title={t('stacks.ownPrices.title')}>
      {changes.length === 0 ? (
        <QuietCard>{t('stacks.ownPrices.none')}</QuietCard>
      ) : (
        <RowGroup>
          {changes.map(change => (
            <Row
              key={change.id}
              title={change.toolName}
              badge={<PricePill change={change} />}
              subtitle={joinDetails([
                describePrices(change),
                describeDate(change, today),
              ])}
              leading={<Logo name={change.toolName} />}
              leadsTo="screen"
              onPress={() => onOpenTool(change.toolId)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};
