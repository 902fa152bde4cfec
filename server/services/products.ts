import type { Product } from '@knotyard/contract/api/products';
import { productPage } from '../db/queries/products';
import type { JsonText } from '../db/statement';
import type { Context } from './context';
import { found } from './refusal';

export const readProduct = async (
  { db, settings }: Context,
  id: string,
): Promise<JsonText<Product>> => {
  const sourceNames = Object.fromEntries(
    settings.BILLING_SOURCES.map(source => [source.id, source.name]),
  );
  return found(await db.read(productPage, { id, sourceNames }), 'product');
};
