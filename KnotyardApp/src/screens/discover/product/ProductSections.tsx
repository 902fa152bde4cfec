import React, { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@knotyard/contract/api/products';
import { ToolChips } from '../../shared/ToolChips';
import { CostCards } from './CostCards';
import { FounderTimeline } from './FounderTimeline';
import { LaunchHistory } from './LaunchHistory';
import { Pricing } from './Pricing';
import { ProductActions } from './ProductActions';
import { ProductFounder } from './ProductFounder';
import { RevenueCard } from './RevenueCard';

interface ProductSectionsProps {
  product: Product;
}

export const ProductSections: React.FC<ProductSectionsProps> = memo(
  ({ product }) => {
    const { t } = useTranslation();
    // The screen opens sooner if its lower sections follow in a second render.
    const isFirstRender = useDeferredValue(false, true);
    return (
      <>
        <ProductActions product={product} />
        <RevenueCard product={product} />
        {!isFirstRender && (
          <>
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
      </>
    );
  },
);
