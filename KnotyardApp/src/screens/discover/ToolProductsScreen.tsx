import React from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../components/ItemList/ItemList';
import { ProductRow } from '../../components/ProductRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenPage } from '../../hooks/useSummaries';
import { useTool, useToolProducts } from '../../hooks/useTools';
import type { ScreenProps } from '../../types/routes';
import { useWebsiteAction } from '../shared/useWebsiteAction';

export const ToolProductsScreen: React.FC<ScreenProps<'ToolProducts'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const newProductAction = useWebsiteAction('newProduct');
  const openProduct = useOpenPage('Product');
  const { data: tool, isGone } = useTool(route.params.id);
  const products = useToolProducts(route.params.id);

  return (
    <>
      <ScreenHeader
        back
        title={
          tool
            ? t('stacks.tool.builtWithNamed', { name: tool.name })
            : t('stacks.tool.products')
        }
        subtitle={tool && t('stacks.products', { count: tool.productCount })}
      />
      <ItemList
        read={isGone ? { ...products, isGone, data: undefined } : products}
        keyOf={product => product.id}
        renderItem={product => (
          <ProductRow product={product} onPress={openProduct} />
        )}
        empty={{
          icon: 'cubes',
          title: t('stacks.tool.unusedTitle'),
          body: t('stacks.tool.unused'),
          action: newProductAction,
        }}
      />
    </>
  );
};
