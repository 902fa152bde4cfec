import type { Product } from '@knotyard/contract/api/products';
import type { Read } from '../types/reads';
import { useRead } from './useRead';

export const useProduct = (id: string): Read<Product> =>
  useRead('getProduct', { id });
