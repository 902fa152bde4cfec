import type { Product, ProductSummary } from '@knotyard/contract/api/products';
import type { Read } from '../types/reads';
import { useRead } from './useRead';
import { useOpenPage } from './useSummaries';

export const useProduct = (id: string): Read<Product> =>
  useRead('getProduct', { id });

export const useOpenProduct = (): ((product: ProductSummary) => void) =>
  useOpenPage('Product');
