import { faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import type { ProductSummary } from '@knotyard/contract/api/products';
import type React from 'react';
import { writeShortDollars } from '../format';
import { paths } from '../paths';
import { Logo } from './Picture';
import { Row } from './Rows';
import { Tag } from './Tag';

interface ProductRowProps {
  product: ProductSummary;
  rank?: number;
  href?: string;
  detail?: React.ReactNode;
  children?: React.ReactNode;
}

export const ProductRow: React.FC<ProductRowProps> = ({
  product,
  rank,
  href = paths.product(product.id),
  detail = <bdi>{product.tagline}</bdi>,
  children,
}) => (
  <Row
    picture={
      <>
        {rank && <span className="rank">{rank}</span>}
        <Logo of={product} />
      </>
    }
    title={product.name}
    href={href}
    tag={
      product.verifiedMrr !== null && (
        <Tag tone="good" icon={faCircleCheck}>
          {writeShortDollars(product.verifiedMrr)}
          <span className="unseen"> verified MRR</span>
        </Tag>
      )
    }
    detail={detail}>
    {children}
  </Row>
);
