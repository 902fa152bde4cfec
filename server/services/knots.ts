import { KNOTS_FOR } from '@knotyard/contract/knots';
import { insertKnotEntry } from '../db/queries/knots';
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
  earning: Earning,
): Promise<void> => {
  await db.query(insertKnotEntry, {
    ...earning,
    amount: KNOTS_FOR[earning.cause],
  });
};
