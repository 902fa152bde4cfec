import type { Dashboard } from '@knotyard/contract/api/listings';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import {
  listingPages,
  ownDashboard,
  watcherPages,
} from '../../db/queries/dashboard';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { findOwnListing, type ListingRef } from '../listings/ownership';
import { readPage } from '../paging';
import { found } from '../refusal';

export const readListingsOf = (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listMyListings'>>> =>
  readPage(context, listingPages, { userId, cursor });

export const readDashboard = async (
  context: Context,
  listing: ListingRef,
): Promise<JsonText<Dashboard>> => {
  const dashboard = await context.db.read(ownDashboard, listing);
  if (!dashboard) {
    // Tells someone else's product from a missing one.
    await findOwnListing(context, listing);
  }
  return found(dashboard, 'product');
};

export const readWatchers = async (
  context: Context,
  listing: ListingRef,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listWatchers'>>> => {
  await findOwnListing(context, listing);
  return readPage(context, watcherPages, { ...listing, cursor });
};
