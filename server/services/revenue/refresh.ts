import { monthOf, shiftMonth, startOf } from '@knotyard/contract/calendar';
import { addHours } from 'date-fns/addHours';
import type { BillingAccountRow } from '../../db/models/billingAccount';
import {
  latestCosts,
  mrrSteps,
  replaceMrrPoints,
} from '../../db/queries/revenue';
import type { Context } from '../context';
import { lockProduct } from '../listings/ownership';
import { firstReached, growthPct, monthlyHistory, mrrAt } from './figures';
import { settleMilestones } from './milestones';
import { planNextRefresh } from './schedule';

const HOURS_OF_SILENCE = 7 * 24;

/** When an account stops counting, unless it syncs again. */
export const lapseAfter = (syncedAt: Date): Date =>
  addHours(syncedAt, HOURS_OF_SILENCE);

const markCountingAccounts = async (
  { db }: Context,
  productId: string,
  now: Date,
): Promise<BillingAccountRow[]> => {
  const accounts = await db.models.BillingAccount.findAll({
    where: { productId },
  });
  for (const account of accounts) {
    const { syncedAt } = account;
    await account.update({
      counting: syncedAt !== null && now < lapseAfter(syncedAt),
    });
  }
  return accounts.filter(({ counting }) => counting);
};

/** Works out every revenue figure of a product anew from its stored events. */
export const refreshRevenue = (
  context: Context,
  { productId }: { productId: string },
): Promise<void> =>
  context.db.transaction(async () => {
    const { db, clock } = context;
    const product = await lockProduct(context, productId);
    if (!product) {
      return;
    }
    const now = clock();
    const accounts = await markCountingAccounts(context, productId, now);
    const isVerified = accounts.length > 0;
    const accountIds = accounts.map(({ id }) => id);

    const [curve] = await db.query(mrrSteps, { accountIds });
    const steps = curve?.steps ?? [];
    const history = monthlyHistory(steps, now);
    const costs = await db.query(latestCosts, { accountIds });
    await product.update({
      verifiedMrr: isVerified ? mrrAt(steps, now) : null,
      mrrGrowthPct: growthPct(history),
      reportedCloudCost:
        costs.reduce((sum, { cents }) => sum + Number(cents), 0) || null,
    });
    await db.query(replaceMrrPoints, {
      productId,
      points: JSON.stringify(history),
    });

    const launches = await db.models.Launch.findAll({ where: { productId } });
    for (const launch of launches) {
      const start = startOf(launch.launchDate);
      await launch.update({
        mrrAtLaunch: isVerified && start <= now ? mrrAt(steps, start) : null,
      });
    }

    if (!isVerified) {
      return;
    }
    if (!product.hiddenBy) {
      await settleMilestones(context, product, accounts, cents =>
        firstReached(steps, cents, now),
      );
    }
    await planNextRefresh(context, productId, now, [
      startOf(shiftMonth(monthOf(now), 1)),
      ...steps.map(([from]) => new Date(from)),
      ...launches.map(({ launchDate }) => startOf(launchDate)),
      ...accounts.flatMap(({ syncedAt }) =>
        syncedAt ? lapseAfter(syncedAt) : [],
      ),
    ]);
  });
