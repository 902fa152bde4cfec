import type { Page } from '@knotyard/contract/fields';
import type { InvestorRow } from '../../db/models/investor';
import {
  addFirstWatch,
  endWatch,
  resumeWatch,
  runningWatch,
  type Watch,
  watchPages,
} from '../../db/queries/watches';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import type { ListingRef } from '../listings/ownership';
import { notify } from '../notifications/notify';
import { getDashboardPath } from '../notifications/targets';
import { readPage } from '../paging';
import { found, Refusal } from '../refusal';
import { findOwnInvestor } from './applications';

const requireInvestor = async (
  context: Context,
  userId: string,
): Promise<InvestorRow> => {
  const investor = await findOwnInvestor(context, userId);
  if (!investor?.approvedAt) {
    throw new Refusal(
      'forbidden',
      'Only verified investors can watch products.',
    );
  }
  return investor;
};

export const watchProduct = (
  context: Context,
  { userId, productId }: ListingRef,
): Promise<void> =>
  context.db.transaction(async () => {
    const { db } = context;
    const investor = await requireInvestor(context, userId);
    const product = found(
      await db.models.Product.findOne({
        where: { id: productId, hiddenBy: null },
      }),
      'product',
    );
    if (product.ownerId === userId) {
      throw new Refusal('forbidden', 'You can’t watch your own product.');
    }

    const watch = { investorId: investor.id, productId };
    const [isFirst] = await db.query(addFirstWatch, watch);
    if (!isFirst) {
      await db.query(resumeWatch, watch);
      return;
    }
    await notify(context, {
      userId: product.ownerId,
      actorId: userId,
      kind: 'investor_watch',
      title: `${investor.name} is watching ${product.name}`,
      detail: `A verified ${investor.type} is following your progress.`,
      targetRef: getDashboardPath(productId),
    });
  });

export const unwatchProduct = async (
  context: Context,
  { userId, productId }: ListingRef,
): Promise<void> => {
  const investor = await requireInvestor(context, userId);
  await context.db.query(endWatch, { investorId: investor.id, productId });
};

export const isWatching = async (
  { db }: Context,
  watch: ListingRef,
): Promise<boolean> => (await db.query(runningWatch, watch)).length > 0;

/** Newest first. */
export const listWatches = async (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Watch>> =>
  parseJson(await readPage(context, watchPages, { userId, cursor }));
