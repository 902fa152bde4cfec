import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailPage } from '../../components/DetailPage';
import { Shimmer } from '../../components/Shimmer';
import { Skeleton } from '../../components/Skeleton';
import { useRecordView } from '../../hooks/useListings';
import { useProduct } from '../../hooks/useProducts';
import { useSummary } from '../../hooks/useSummaries';
import type { ScreenProps } from '../../types/routes';
import { ToolChips } from '../shared/ToolChips';
import { CostCards } from './product/CostCards';
import { FounderTimeline } from './product/FounderTimeline';
import { LaunchHistory } from './product/LaunchHistory';
import { Pricing } from './product/Pricing';
import { ProductActions } from './product/ProductActions';
import { ProductBar } from './product/ProductBar';
import { ProductFounder } from './product/ProductFounder';
import { ProductHero } from './product/ProductHero';
import { RevenueCard } from './product/RevenueCard';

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
  const { t } = useTranslation();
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
        {product => (
          <>
            <ProductActions product={product} />
            <RevenueCard product={product} />
            <CostCards product={product} />
            <ToolChips
              title={t('product.stack')}
              tools={product.stack.map(({ toolId, name }) => ({
                id: toolId,
                name,
              }))}
            />
            <Pricing tiers={product.pricing} />
            <ProductFounder product={product} />
            <FounderTimeline events={product.timeline} />
            <LaunchHistory product={product} />
          </>
        )}
      </DetailPage>
    </>
  );
};
