import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import type { Product, ProductSummary } from '@knotyard/contract/api/products';
import type { Read } from '../types/reads';
import { useRead } from './useRead';

const summaryKey = (id: string): QueryKey => ['productSummary', id];

/** Opens a product's page, whose header then shows at once from this summary. */
export const useOpenProduct = (): ((product: ProductSummary) => void) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    product => {
      queryClient.setQueryData(summaryKey(product.id), product);
      navigation.navigate('Product', { id: product.id });
    },
    [navigation, queryClient],
  );
};

export const useProduct = (
  id: string,
): Read<Product> & { summary: ProductSummary | undefined } => {
  const read = useRead('getProduct', { id });
  const fromRow = useQueryClient().getQueryData<ProductSummary>(summaryKey(id));
  return { ...read, summary: read.isGone ? undefined : (read.data ?? fromRow) };
};
