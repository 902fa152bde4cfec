import React from 'react';
import type { ProductSummary } from '@knotyard/contract/api/products';
import { Logo } from './Logo';
import { MrrBadge } from './MrrBadge';
import { Row, type RowProps } from './Row';

interface ProductRowProps extends Partial<Omit<RowProps, 'onPress'>> {
  product: ProductSummary;
  onPress: (product: ProductSummary) => void;
}

/** Logo, name, tagline and verified MRR; any of `Row`'s props replaces a part. */
export const ProductRow: React.FC<ProductRowProps> = ({
  product,
  onPress,
  ...parts
}) => (
  <Row
    title={product.name}
    subtitle={product.tagline}
    leading={<Logo name={product.name} url={product.logoUrl} />}
    badge={<MrrBadge cents={product.verifiedMrr} />}
    onPress={() => onPress(product)}
    {...parts}
  />
);
