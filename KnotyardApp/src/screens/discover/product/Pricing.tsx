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

// A longer price, such as $1,234.56, wraps in a half-width card.
const MAX_HALF_WIDTH_PRICE_LENGTH = 8;

const TierCard: React.FC<PricingTier> = ({ name, priceCents, interval }) => {
  const { t } = useTranslation();
  const price = formatMoney(priceCents);
  const isFullWidth = price.length > MAX_HALF_WIDTH_PRICE_LENGTH;
  return (
    <GridCard accessible style={[styles.tier, isFullWidth && styles.fullWidth]}>
      <Text tone="muted">{name}</Text>
      <Amount value={price} unit={t(`product.intervals.${interval}`)} />
    </GridCard>
  );
};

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
        {tiers.map((tier, index) => (
          <TierCard key={index} {...tier} />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  tier: { justifyContent: 'space-between', gap: 0 },
  fullWidth: { flexBasis: '100%' },
});
