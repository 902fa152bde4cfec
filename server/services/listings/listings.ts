import { pricingTier } from '@knotyard/contract/api/products';
import { cents, line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { UniqueConstraintError } from 'sequelize';
import { z } from 'zod';
import type { ProductRow } from '../../db/models/product';
import type { Context } from '../context';
import { closeEndedBoards } from '../launches/board';
import { storePicture } from '../pictures';
import { parseInput, refuseField } from '../refusal';
import { webAddress, websiteKeyOf } from '../webAddress';
import { refreshCompleteness } from './completeness';
import { changeListing, type ListingRef } from './ownership';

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

const save = async (
  context: Context,
  product: ProductRow,
  { logo, ...fields }: z.output<typeof listingChanges>,
): Promise<ProductRow> => {
  const given = Object.entries(fields).filter(
    ([, value]) => value !== undefined,
  );
  product.set(Object.fromEntries(given));
  product.websiteKey = websiteKeyOf(product.websiteUrl);
  if (logo !== undefined) {
    product.logoId = logo && (await storePicture(context, 'logo', logo));
  }
  return product.save().catch(error => {
    throw error instanceof UniqueConstraintError
      ? refuseField('websiteUrl', 'That website is already listed.', 'conflict')
      : error;
  });
};

export const createListing = (
  context: Context,
  ownerId: string,
  input: ListingInput,
): Promise<ProductRow> =>
  context.db.transaction(async () => {
    const blank = context.db.models.Product.build();
    blank.set({ ownerId, createdAt: context.clock() });
    const product = await save(context, blank, parseInput(listingInput, input));
    await refreshCompleteness(context, product.id);
    return product;
  });

/** Fields that are left out keep their value; null clears a logo or a cost. */
export const updateListing = (
  context: Context,
  listing: ListingRef,
  changes: Partial<ListingInput>,
): Promise<ProductRow> =>
  changeListing(context, listing, product =>
    save(context, product, parseInput(listingChanges, changes)),
  );

export const deleteListing = (
  context: Context,
  listing: ListingRef,
): Promise<void> =>
  changeListing(context, listing, async product => {
    await closeEndedBoards(context);
    await product.destroy();
  });
