import React, { useState } from 'react';
import { DetailPage } from '../../components/DetailPage';
import { Shimmer } from '../../components/Shimmer';
import { Skeleton } from '../../components/Skeleton';
import { useRecordView } from '../../hooks/useListings';
import { useProduct } from '../../hooks/useProducts';
import { useSummary } from '../../hooks/useSummaries';
import type { ScreenProps } from '../../types/routes';
import { ProductBar } from './product/ProductBar';
import { ProductHero } from './product/ProductHero';
import { ProductSections } from './product/ProductSections';

const HERO_NAME_BOTTOM = 40;

const skeleton = (
  <Skeleton>
    <Shimmer height={52} />
    <Shimmer height={300} />
    <Shimmer width="40%" height={24} />
    <Shimmer height={34} />
  </Skeleton>
);

export const ProductScreen: React.FC<ScreenProps<'Product'>> = ({ route }) => {
  const { id } = route.params;
  const read = useProduct(id);
  const summary = useSummary('Product', id, read);
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);
  useRecordView(id);

  return (
    <>
      <ProductBar product={summary} showsTitle={isNameScrolledOut} />
      <DetailPage
        read={read}
        hero={<ProductHero summary={summary} product={read.data} />}
        skeleton={skeleton}
        onScroll={({ nativeEvent }) =>
          setIsNameScrolledOut(nativeEvent.contentOffset.y > HERO_NAME_BOTTOM)
        }>
        {product => <ProductSections product={product} />}
      </DetailPage>
    </>
  );
};
