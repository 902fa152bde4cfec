import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PricingTier } from '@knotyard/contract/api/products';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../../../components/Card';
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
          <Card key={index} accessible style={styles.tier}>
            <Text tone="muted">{name}</Text>
            <View style={[layout.wrap, styles.price]}>
              <Text variant="section">{formatMoney(priceCents)}</Text>
              <Text variant="tag" tone="muted">
                {t(`product.intervals.${interval}`)}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  tier: { flexGrow: 1, flexBasis: '40%', gap: 0 },
  price: { alignItems: 'baseline', columnGap: space.xxs, rowGap: 0 },
});
