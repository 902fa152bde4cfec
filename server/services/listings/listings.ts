import { pricingTier } from '@knotyard/contract/api/products';
import { cents, line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { Transaction } from 'sequelize';
import { z } from 'zod';
import type { ProductRow } from '../../db/models/product';
import type { Context } from '../context';
import { refuseDuplicate } from '../duplicates';
import { acquireModerationLocks } from '../moderation/locks';
import { getProductTargetRefs } from '../notifications/targets';
import { storePicture } from '../pictures';
import { found, parseInput, refuseField } from '../refusal';
import { webAddress, websiteKeyOf } from '../webAddress';
import { refreshCompleteness } from './completeness';
import { changeListing, findOwnListing, type ListingRef } from './ownership';

export const MAX_TIERS = 6;

const listingInput = z.object({
  name: line(MAX_LENGTH.productName),
  websiteUrl: webAddress,
  tagline: line(MAX_LENGTH.tagline, 0).optional(),
  pricing: z
    .array(pricingTier.extend({ name: line(MAX_LENGTH.tierName) }))
    .max(MAX_TIERS, `List at most ${MAX_TIERS} tiers.`)
    .optional(),
  // A cost of zero is no cost.
  statedCloudCost: cents
    .nullable()
    .transform(cost => cost || null)
    .optional(),
  logo: z.instanceof(Buffer).nullable().optional(),
});
export type ListingInput = z.input<typeof listingInput>;

const listingChanges = listingInput.partial();

type ListingChanges = z.output<typeof listingChanges>;

const blankListing = ({ db, clock }: Context, ownerId: string): ProductRow =>
  db.models.Product.build().set({ ownerId, tagline: '', createdAt: clock() });

const setFields = (product: ProductRow, fields: ListingChanges): void => {
  const given = Object.entries(fields).filter(
    ([, value]) => value !== undefined,
  );
  product.set(Object.fromEntries(given));
  product.websiteKey = websiteKeyOf(product.websiteUrl);
};

const saveProduct = async (
  context: Context,
  product: ProductRow,
  { logo, ...fields }: ListingChanges,
): Promise<ProductRow> => {
  setFields(product, fields);
  if (logo !== undefined) {
    product.logoId =
      logo && (await storePicture(context, product.ownerId, 'logo', logo));
  }
  return product
    .save()
    .catch(refuseDuplicate('websiteUrl', 'That website is already listed.'));
};

export const createListing = (
  context: Context,
  ownerId: string,
  input: ListingInput,
): Promise<ProductRow> =>
  context.db.transaction(async () => {
    const blank = blankListing(context, ownerId);
    const product = await saveProduct(
      context,
      blank,
      parseInput(listingInput, input),
    );
    await refreshCompleteness(context, product.id);
    return product;
  });

/** A founder's own way to add a listing, which counts against their limit. */
export const listProduct = async (
  context: Context,
  ownerId: string,
  input: ListingInput,
): Promise<ProductRow> => {
  await context.rateLimiter.consume('newListings', ownerId);
  return createListing(context, ownerId, input);
};

/** Fields that are left out keep their value; null clears a logo or a cost. */
export const updateListing = (
  context: Context,
  listing: ListingRef,
  changes: Partial<ListingInput>,
): Promise<ProductRow> =>
  changeListing(context, listing, product =>
    saveProduct(context, product, parseInput(listingChanges, changes)),
  );

/**
 * For imports: inserts listings, or locks and updates those with the same
 * website. Returns a lookup function from `websiteUrl` to the saved row.
 */
export const saveListings = async (
  context: Context,
  inputs: (ListingInput & { ownerId: string })[],
): Promise<(websiteUrl: string) => ProductRow> => {
  const { Product } = context.db.models;
  const listings = inputs.map(({ ownerId, ...input }) => {
    const fields = parseInput(listingInput, input);
    return { ownerId, fields, key: websiteKeyOf(fields.websiteUrl) };
  });
  const existing = await Product.findAll({
    where: { websiteKey: listings.map(({ key }) => key) },
    lock: Transaction.LOCK.NO_KEY_UPDATE,
  });
  const products = new Map(
    existing.map(product => [product.websiteKey, product]),
  );

  const additions = [];
  for (const { ownerId, fields, key } of listings) {
    const product = products.get(key) ?? blankListing(context, ownerId);
    if (product.ownerId !== ownerId) {
      throw refuseField('ownerId', 'Someone else has listed this website.');
    }
    setFields(product, fields);
    if (product.isNewRecord) {
      additions.push(product.get());
    } else {
      await product.save();
    }
  }
  for (const product of await Product.bulkCreate(additions)) {
    products.set(product.websiteKey, product);
  }
  return websiteUrl => found(products.get(websiteKeyOf(websiteUrl)), 'product');
};

/** Also deletes its launches, revenue and the notifications that target it. */
export const deleteListing = (
  context: Context,
  listing: ListingRef,
): Promise<void> =>
  context.db.transaction(async () => {
    const product = await findOwnListing(context, listing);
    await acquireModerationLocks(context);
    await product.destroy();
    await context.db.models.Notification.destroy({
      where: {
        userId: product.ownerId,
        targetRef: getProductTargetRefs(product.id),
      },
    });
  });
