import type { Context } from '../context';
import {
  approveApplication,
  declineApplication,
} from '../directory/applications';
import { removeInvestor } from '../directory/investors';
import { found } from '../refusal';
import { type AuditEvent, runAudited, type Operator } from './auditLog';

const INVESTOR_ACTIONS = {
  approve: approveApplication,
  decline: declineApplication,
  remove: removeInvestor,
};

export type InvestorAction = keyof typeof INVESTOR_ACTIONS;

export const moderateInvestor = (
  context: Context,
  operator: Operator,
  action: InvestorAction,
  id: string,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    const { name, userId } = found(
      await context.db.models.Investor.findByPk(id, { lock: true }),
      'investor',
    );
    await INVESTOR_ACTIONS[action](context, id);
    return { action, subjectType: 'investor', subject: name, personId: userId };
  });
