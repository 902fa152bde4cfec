import type { productEndpoints } from '@knotyard/contract/api/products';
import { readProduct } from '../services/products';
import type { Routes } from './route';

export const productRoutes: Routes<typeof productEndpoints> = {
  getProduct: ({ context, input }) => readProduct(context, input.id),
};
