import { MILESTONE_THRESHOLDS } from '@knotyard/contract/milestones';
import { isEqual } from 'date-fns/isEqual';
import type { ProductRow } from '../../db/models/product';
import type { AccountRef } from '../../db/queries/billing';
import {
  deleteMilestone,
  insertMilestone,
  type MilestoneRecord,
  milestonesOf,
  type Reaching,
  redateMilestone,
} from '../../db/queries/milestoneRecords';
import { keyedHash } from '../accounts/tokens';
import type { Context } from '../context';
import { awardKnots } from '../knots';
import { notify } from '../notifications/notify';
import { getDashboardPath } from '../notifications/targets';
import { found } from '../refusal';

const longDate = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

const notifyMilestone = (
  context: Context,
  { id, name, ownerId }: ProductRow,
  { threshold, reachedAt }: Reaching,
): Promise<void> =>
  notify(context, {
    userId: ownerId,
    kind: 'revenue_milestone',
    title: `${name} passed $${threshold / 1000}K MRR`,
    detail: `Its verified revenue got there on ${longDate.format(reachedAt)}.`,
    targetRef: getDashboardPath(id),
  });

/**
 * A late event can show that a milestone was reached on another day, or never.
 * A history that has lost one of its accounts can't disprove it.
 */
const correct = async (
  { db }: Context,
  { id, isFullyBacked, reachedAt: recordedAt }: MilestoneRecord,
  reachedAt: Date | undefined,
): Promise<void> => {
  const isEarlier = reachedAt && reachedAt < recordedAt;
  if (!isFullyBacked && !isEarlier) {
    return;
  }
  if (!reachedAt) {
    await db.query(deleteMilestone, { id });
  } else if (!isEqual(reachedAt, recordedAt)) {
    await db.query(redateMilestone, { id, reachedAt });
  }
};

/** Brings a locked product's milestones in line with its verified history. */
export const settleMilestones = async (
  context: Context,
  product: ProductRow,
  accounts: AccountRef[],
  whenReached: (cents: number) => Date | undefined,
): Promise<void> => {
  const backing = {
    productId: product.id,
    accountHashes: accounts.map(({ sourceId, account }) =>
      keyedHash(context, 'billing account', `${sourceId}:${account}`),
    ),
  };
  const records = await context.db.query(milestonesOf, backing);

  let highestNews: Reaching | undefined;
  for (const threshold of MILESTONE_THRESHOLDS) {
    const reachedAt = whenReached(threshold * 100);
    const record = records.find(known => known.threshold === threshold);
    if (record) {
      await correct(context, record, reachedAt);
    } else if (reachedAt) {
      const reaching = { threshold, reachedAt };
      const [row] = await context.db.query(insertMilestone, {
        ...backing,
        ...reaching,
      });
      const { id, wasAnnounced, wasEarnedElsewhere } = found(row, 'milestone');
      if (!wasEarnedElsewhere) {
        const userId = product.ownerId;
        await awardKnots(context, { userId, cause: 'milestone', causeId: id });
      }
      highestNews = wasAnnounced ? highestNews : reaching;
    }
  }
  if (highestNews) {
    await notifyMilestone(context, product, highestNews);
  }
};
