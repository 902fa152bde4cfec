import type { Dashboard } from '@knotyard/contract/api/listings';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import {
  type EditableListing,
  listingPages,
  ownDashboard,
  ownEditableListing,
  watcherPages,
} from '../../db/queries/dashboard';
import type { JsonText, Statement } from '../../db/statement';
import type { Context } from '../context';
import { assertOwnListing, type ListingRef } from '../listings/ownership';
import { readPage } from '../paging';
import { found } from '../refusal';

export type { EditableListing };

export const readListingsOf = (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listMyListings'>>> =>
  readPage(context, listingPages, { userId, cursor });

const readAsOwner = async <Value>(
  context: Context,
  query: Statement<ListingRef, JsonText<Value>>,
  listing: ListingRef,
): Promise<JsonText<Value>> => {
  const json = await context.db.read(query, listing);
  if (!json) {
    // Tells someone else's product from a missing one.
    await assertOwnListing(context, listing);
  }
  return found(json, 'product');
};

export const readDashboard = (
  context: Context,
  listing: ListingRef,
): Promise<JsonText<Dashboard>> => readAsOwner(context, ownDashboard, listing);

export const readEditableListing = (
  context: Context,
  listing: ListingRef,
): Promise<JsonText<EditableListing>> =>
  readAsOwner(context, ownEditableListing, listing);

export const readWatchers = async (
  context: Context,
  listing: ListingRef,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listWatchers'>>> => {
  await assertOwnListing(context, listing);
  return readPage(context, watcherPages, { ...listing, cursor });
};
