import { insertView, type Viewer } from '../../db/queries/views';
import { keyedHash } from '../accounts/tokens';
import type { Context } from '../context';
import { found } from '../refusal';

/** Install ids cost nothing to make up, so the limit is on where they come from. */
export const limitViewsFrom = (
  context: Context,
  networkAddress: string,
): Promise<void> =>
  context.rateLimiter.consume(
    'viewsFromAddress',
    keyedHash(context, 'viewer', networkAddress),
  );

export const recordView = async (
  { db }: Context,
  productId: string,
  viewer: Viewer,
): Promise<void> => {
  const [product] = await db.query(insertView, { productId, ...viewer });
  found(product, 'product');
};
