import React from 'react';
import { StyleSheet } from 'react-native';
import type { ProductSummary } from '@knotyard/contract/api/products';
import { ProductRow } from '../../../components/ProductRow';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/useIsNarrow';
import { useOpenPage } from '../../../hooks/useSummaries';
import { useTimeAgo } from '../../../utils/useClock';

interface FeedRowProps {
  product: ProductSummary;
  timestamp: string;
  children: React.ReactNode;
}

/** An event of `product` in the shipping or milestone feed. */
export const FeedRow: React.FC<FeedRowProps> = ({
  product,
  timestamp,
  children,
}) => {
  const isStacked = useIsStacked();
  const ago = useTimeAgo(timestamp);
  return (
    <ProductRow
      alignTop
      product={product}
      badge={
        <Text
          variant="caption"
          tone="muted"
          style={isStacked ? styles.stackedTimestamp : styles.timestamp}>
          {ago}
        </Text>
      }
      subtitle={undefined}
      onPress={useOpenPage('Product')}>
      {children}
    </ProductRow>
  );
};

const styles = StyleSheet.create({
  timestamp: { marginLeft: 'auto' },
  stackedTimestamp: { width: '100%' },
});
