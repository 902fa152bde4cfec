import type { ShipEvent } from '@knotyard/contract/api/feeds';
import { line, type Page } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import type { ShipEventRow } from '../../db/models/shipEvent';
import {
  ownShipEventPages,
  shipEventById,
  shipEventPages,
} from '../../db/queries/community/feeds';
import type { Owned } from '../../db/queries/community/writing';
import { type JsonText, parseJson } from '../../db/statement';
import type { Context } from '../context';
import { awardKnots } from '../knots';
import {
  changeListing,
  assertOwnListing,
  findOwnListing,
  type ListingRef,
} from '../listings/ownership';
import { readPage } from '../paging';
import { found, parseInput, Refusal } from '../refusal';

const shipUpdateInput = z.object({ text: line(MAX_LENGTH.shipUpdate) });
type ShipUpdateInput = z.input<typeof shipUpdateInput>;

export const postShipUpdate = async (
  context: Context,
  listing: ListingRef,
  input: ShipUpdateInput,
): Promise<ShipEvent> => {
  const { db, clock, live, rateLimiter } = context;
  await rateLimiter.consume('posts', listing.userId);
  return changeListing(context, listing, async product => {
    if (product.hiddenBy) {
      throw new Refusal(
        'forbidden',
        'This listing has been taken out of view, so it can’t post updates.',
      );
    }
    const { id } = await db.models.ShipEvent.create({
      ...parseInput(shipUpdateInput, input),
      productId: product.id,
      createdAt: clock(),
    });
    await awardKnots(context, {
      userId: product.ownerId,
      cause: 'ship_event',
      causeId: id,
    });
    const [row] = await db.query(shipEventById, { id });
    const { shown } = found(row, 'update');
    live.publish('ship.new', shown);
    return shown;
  });
};

const findOwnShipUpdate = async (
  context: Context,
  listing: ListingRef,
  id: string,
): Promise<ShipEventRow> => {
  const { id: productId } = await findOwnListing(context, listing);
  const update = await context.db.models.ShipEvent.findOne({
    where: { id, productId },
  });
  return found(update, 'update');
};

export const editShipUpdate = async (
  context: Context,
  listing: ListingRef,
  id: string,
  input: ShipUpdateInput,
): Promise<ShipEventRow> => {
  await context.rateLimiter.consume('posts', listing.userId);
  const update = await findOwnShipUpdate(context, listing, id);
  return update.update(parseInput(shipUpdateInput, input));
};

export const removeShipUpdate = async (
  context: Context,
  listing: ListingRef,
  id: string,
): Promise<void> => {
  const update = await findOwnShipUpdate(context, listing, id);
  await update.destroy();
};

export const listOwnShipUpdates = async (
  context: Context,
  listing: ListingRef,
  cursor?: string,
): Promise<Page<Owned<ShipEvent>>> => {
  await assertOwnListing(context, listing);
  return parseJson(
    await readPage(context, ownShipEventPages, { ...listing, cursor }),
  );
};

export const readShipEvents = (
  context: Context,
  cursor?: string,
): Promise<JsonText<Page<ShipEvent>>> =>
  readPage(context, shipEventPages, { cursor });
