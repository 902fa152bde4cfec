import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Product, ProductSummary } from '@knotyard/contract/api/products';
import { radius, size, space } from '@knotyard/contract/tokens';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/useIsNarrow';
import { useOpenPage } from '../../../hooks/useSummaries';
import { layout } from '../../../styles/layout';
import { themedStyles } from '../../../styles/theme';
import { findLiveLaunch } from '../../../utils/findLiveLaunch';

const LONG_NAME = 18;

interface BylineProps {
  product: Product;
}

const Byline: React.FC<BylineProps> = ({ product }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const openFounder = useOpenPage('Founder');
  const { handle } = product.owner;
  const rank = findLiveLaunch(product.launches)?.rank;

  return (
    <Pressable
      role="button"
      onPress={() => openFounder(product.owner)}
      style={({ pressed }) => [styles.byline, pressed && layout.pressed]}>
      <Text variant="tag" tone="link">
        {rank
          ? t('product.bylineLive', { handle, rank })
          : t('product.byline', { handle })}
      </Text>
    </Pressable>
  );
};

interface ProductHeroProps {
  /** From the row that was tapped, until the whole product has come. */
  summary: ProductSummary | undefined;
  product: Product | undefined;
}

export const ProductHero: React.FC<ProductHeroProps> = ({
  summary,
  product,
}) => {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View style={[styles.hero, isStacked && styles.stacked]}>
      {summary && (
        <>
          <Logo name={summary.name} url={summary.logoUrl} size={68} />
          <View style={!isStacked && layout.fill}>
            <Text
              role="heading"
              variant={summary.name.length > LONG_NAME ? 'section' : 'title'}>
              {summary.name}
            </Text>
            {summary.tagline ? <Text>{summary.tagline}</Text> : null}
            {product ? (
              <Byline product={product} />
            ) : (
              <View style={styles.byline} />
            )}
          </View>
        </>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  hero: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: radius.header,
    marginBottom: space.xxs,
    paddingTop: space.xs,
    paddingHorizontal: space.gutter,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.linkTint,
  },
  stacked: { flexDirection: 'column' },
  // Its target reaches down to the hero's edge, and doubles as padding.
  byline: {
    minHeight: size.target,
    paddingTop: space.xxs,
    paddingBottom: space.gutter,
  },
}));
