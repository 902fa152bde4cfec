import { dayOf, shiftDay } from '@knotyard/contract/calendar';
import { day } from '@knotyard/contract/fields';
import { z } from 'zod';
import type { LaunchRow } from '../../db/models/launch';
import type { ProductRow } from '../../db/models/product';
import type { Context } from '../context';
import { queueJob } from '../jobQueue';
import { changeListing, type ListingRef } from '../listings/ownership';
import { found, parseInput, Refusal, refuseField } from '../refusal';
import { notifyLaunchLive, rewardLaunches } from './announce';

export const DAYS_BETWEEN_LAUNCHES = 30;

const launchInput = z.object({ launchDate: day });

interface LaunchPlan {
  product: ProductRow;
  launchDate: string;
}

const isNewAmong = (
  launches: LaunchRow[],
  { product, launchDate }: LaunchPlan,
): boolean => {
  const nearby = launches.find(
    launch =>
      launch.productId === product.id &&
      launch.launchDate > shiftDay(launchDate, -DAYS_BETWEEN_LAUNCHES) &&
      launch.launchDate < shiftDay(launchDate, DAYS_BETWEEN_LAUNCHES),
  );
  if (nearby && nearby.launchDate !== launchDate) {
    throw refuseField(
      'launchDate',
      `Launches are at least ${DAYS_BETWEEN_LAUNCHES} days apart, and there is one on ${nearby.launchDate}.`,
      'conflict',
    );
  }
  return !nearby;
};

/**
 * Adds a launch for each product, on any day; safe to repeat. After adding past
 * ones, as an import does, call `closeEndedBoards` to give them their ranks.
 */
export const addLaunches = async (
  context: Context,
  plans: LaunchPlan[],
): Promise<void> => {
  const { Launch } = context.db.models;
  const today = dayOf(context.clock());
  const products = new Map(plans.map(({ product }) => [product.id, product]));
  const known = await Launch.findAll({
    where: { productId: [...products.keys()] },
    raw: true,
  });
  const rows = await Launch.bulkCreate(
    plans
      .filter(plan => isNewAmong(known, plan))
      .map(({ product, launchDate }) => ({
        productId: product.id,
        launchDate,
        announced: launchDate <= today,
      })),
  );
  const added = rows.map(row => {
    const { name, ownerId, verifiedMrr } = found(
      products.get(row.productId),
      'product',
    );
    return { ...row.get(), productName: name, ownerId, verifiedMrr };
  });

  await rewardLaunches(
    context,
    added.filter(({ announced }) => announced),
  );
  for (const launch of added) {
    const { productId } = launch;
    if (launch.launchDate === today) {
      await notifyLaunchLive(context, launch);
    }
    if (launch.verifiedMrr !== null) {
      // The refresh works out the launch's `mrrAtLaunch`.
      await queueJob(context, 'refreshRevenue', { productId }, productId);
    }
  }
};

export const addLaunch = async (
  context: Context,
  product: ProductRow,
  launchDate: string,
): Promise<LaunchRow> => {
  await addLaunches(context, [{ product, launchDate }]);
  return context.db.models.Launch.findOne({
    where: { productId: product.id, launchDate },
    rejectOnEmpty: true,
  });
};

export const scheduleLaunch = (
  context: Context,
  listing: ListingRef,
  input: z.input<typeof launchInput>,
): Promise<LaunchRow> =>
  changeListing(context, listing, product => {
    const { launchDate } = parseInput(launchInput, input);
    if (launchDate < dayOf(context.clock())) {
      throw refuseField('launchDate', 'That day is over. Days run on UTC.');
    }
    return addLaunch(context, product, launchDate);
  });

export const cancelLaunch = (
  context: Context,
  listing: ListingRef,
  launchId: string,
): Promise<void> =>
  changeListing(context, listing, async ({ id: productId }) => {
    const launch = await context.db.models.Launch.findOne({
      where: { id: launchId, productId },
    });
    if (launch && launch.launchDate <= dayOf(context.clock())) {
      throw new Refusal('conflict', 'That launch has already gone live.');
    }
    await launch?.destroy();
  });
