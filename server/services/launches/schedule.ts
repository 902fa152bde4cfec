import { dayOf, shiftDay } from '@knotyard/contract/calendar';
import { day } from '@knotyard/contract/fields';
import { Op } from 'sequelize';
import { z } from 'zod';
import type { LaunchRow } from '../../db/models/launch';
import type { ProductRow } from '../../db/models/product';
import type { Context } from '../context';
import { queueJob } from '../jobQueue';
import { changeListing, type ListingRef } from '../listings/ownership';
import { parseInput, Refusal, refuseField } from '../refusal';
import { announceLaunch, rewardLaunch } from './announce';

export const DAYS_BETWEEN_LAUNCHES = 30;

const launchInput = z.object({ launchDate: day });

/**
 * Adds a launch on any day; safe to repeat. After adding past ones, as an
 * import does, call `closeEndedBoards` to give them their ranks.
 */
export const addLaunch = async (
  context: Context,
  { id: productId, name: productName, ownerId, verifiedMrr }: ProductRow,
  launchDate: string,
): Promise<LaunchRow> => {
  const { Launch } = context.db.models;
  const nearby = await Launch.findOne({
    where: {
      productId,
      launchDate: {
        [Op.gt]: shiftDay(launchDate, -DAYS_BETWEEN_LAUNCHES),
        [Op.lt]: shiftDay(launchDate, DAYS_BETWEEN_LAUNCHES),
      },
    },
  });
  if (nearby?.launchDate === launchDate) {
    return nearby;
  }
  if (nearby) {
    throw refuseField(
      'launchDate',
      `Launches are at least ${DAYS_BETWEEN_LAUNCHES} days apart, and there is one on ${nearby.launchDate}.`,
      'conflict',
    );
  }

  const today = dayOf(context.clock());
  const announced = launchDate <= today;
  const launch = await Launch.create({ productId, launchDate, announced });
  if (announced) {
    const goLive = launchDate === today ? announceLaunch : rewardLaunch;
    await goLive(context, { id: launch.id, productId, productName, ownerId });
  }
  if (verifiedMrr !== null) {
    // The refresh works out the launch's `mrrAtLaunch`.
    await queueJob(context, 'refreshRevenue', { productId }, productId);
  }
  return launch;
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
