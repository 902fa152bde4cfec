import type { Product } from '@knotyard/contract/api/products';
import type React from 'react';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Picture';
import { Row } from '../../components/Rows';
import { Tag } from '../../components/Tag';
import { paths } from '../../paths';
import { RevenueSummary } from '../product/RevenueSummary';

interface FeaturedLaunchProps {
  product: Product;
  rank: number;
  now: Date;
}

/** Today's highest-ranked launch with verified revenue. */
export const FeaturedLaunch: React.FC<FeaturedLaunchProps> = ({
  product,
  rank,
  now,
}) => (
  <Card>
    <ul className="bare-rows">
      <Row
        picture={<Logo of={product} />}
        title={product.name}
        href={paths.product(product.id)}
        tag={<Tag tone="kind">#{rank} today</Tag>}
        detail={<bdi>{product.tagline}</bdi>}
      />
    </ul>
    <RevenueSummary product={product} now={now} />
  </Card>
);
