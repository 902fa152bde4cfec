import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PricingTier } from '@knotyard/contract/api/products';
import { Amount } from '../../../components/Amount';
import { GridCard } from '../../../components/GridCard';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { layout } from '../../../styles/layout';
import { formatMoney } from '../../../utils/formatNumber';

interface PricingProps {
  tiers: PricingTier[];
}

export const Pricing: React.FC<PricingProps> = ({ tiers }) => {
  const { t } = useTranslation();
  if (tiers.length === 0) {
    return null;
  }
  return (
    <Section title={t('product.pricing')}>
      <View style={layout.grid}>
        {tiers.map(({ name, priceCents, interval }, index) => (
          <GridCard key={index} accessible style={styles.tier}>
            <Text tone="muted">{name}</Text>
            <Amount
              value={formatMoney(priceCents)}
              unit={t(`product.intervals.${interval}`)}
            />
          </GridCard>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({ tier: { gap: 0 } });
