import type { Context } from '../context';
import {
  approveApplication,
  declineApplication,
} from '../directory/applications';
import { removeInvestor } from '../directory/investors';
import { found } from '../refusal';
import { type Deed, onRecord, type Operator } from './record';

const DECISIONS = {
  approve: approveApplication,
  decline: declineApplication,
  remove: removeInvestor,
};

export type InvestorDecision = keyof typeof DECISIONS;

export const decideOnInvestor = (
  context: Context,
  operator: Operator,
  action: InvestorDecision,
  id: string,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    const { name, userId } = found(
      await context.db.models.Investor.findByPk(id, { lock: true }),
      'investor',
    );
    await DECISIONS[action](context, id);
    return { action, subjectType: 'investor', subject: name, personId: userId };
  });
