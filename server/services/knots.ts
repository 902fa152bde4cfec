import { KNOTS_FOR } from '@knotyard/contract/knots';
import { insertKnotEntries } from '../db/queries/knots';
import type { Context } from './context';

interface Earning {
  userId: string;
  cause: keyof typeof KNOTS_FOR;
  causeId: string;
}

/**
 * Safe to repeat. The ledger's constraints hold the once-a-day rule, and take
 * the Knots back when their cause is deleted.
 */
export const awardKnots = async (
  { db }: Context,
  ...earnings: Earning[]
): Promise<void> => {
  const entries = earnings.map(earning => ({
    ...earning,
    amount: KNOTS_FOR[earning.cause],
  }));
  await db.query(insertKnotEntries, { entries: JSON.stringify(entries) });
};
