import { Transaction } from 'sequelize';
import type { ProductRow } from '../../db/models/product';
import { isProductOwner } from '../../db/queries/listings';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { found, Refusal } from '../refusal';
import { refreshCompleteness } from './completeness';

/** A product, and the user who is acting on it. */
export interface ListingRef {
  productId: string;
  userId: string;
}

const createNotOwnerError = (): Refusal =>
  new Refusal('forbidden', 'Only this product’s owner can do that.');

const requireOwner = (
  product: ProductRow | null,
  userId: string,
): ProductRow => {
  const listing = found(product, 'product');
  if (listing.ownerId !== userId) {
    throw createNotOwnerError();
  }
  return listing;
};

export const findOwnListing = async (
  { db }: Context,
  { productId, userId }: ListingRef,
): Promise<ProductRow> =>
  requireOwner(await db.models.Product.findByPk(productId), userId);

/** The check of `findOwnListing`, for a read that doesn't need the row. */
export const assertOwnListing = async (
  { db }: Context,
  listing: ListingRef,
): Promise<void> => {
  const isOwner = found(await db.read(isProductOwner, listing), 'product');
  if (!parseJson(isOwner)) {
    throw createNotOwnerError();
  }
};

/** Every write to a product's listing, launches or revenue takes this first. */
export const lockProduct = (
  { db }: Context,
  productId: string,
): Promise<ProductRow | null> =>
  db.models.Product.findByPk(productId, {
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });

/** Runs the owner's `change` under the lock, then recomputes completeness. */
export const changeListing = <Result>(
  context: Context,
  { productId, userId }: ListingRef,
  change: (product: ProductRow) => Promise<Result>,
): Promise<Result> =>
  context.db.transaction(async () => {
    const product = await lockProduct(context, productId);
    const result = await change(requireOwner(product, userId));
    await refreshCompleteness(context, productId);
    return result;
  });
