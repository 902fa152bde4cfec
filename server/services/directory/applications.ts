import { type Page, prose } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { Transaction } from 'sequelize';
import type { z } from 'zod';
import type { InvestorRow } from '../../db/models/investor';
import { type Application, applicationPages } from '../../db/queries/investors';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { readPage } from '../paging';
import { found, parseInput, Refusal } from '../refusal';
import { findListedInvestor, investorTerms, saveInvestor } from './investors';

export type { Application };

const applicationInput = investorTerms.safeExtend({
  evidence: prose(MAX_LENGTH.note, 0).default(''),
});
export type ApplicationInput = z.input<typeof applicationInput>;

/** A user's entry in the directory, or their application while it waits. */
export const findOwnInvestor = (
  { db }: Context,
  userId: string,
): Promise<InvestorRow | null> =>
  db.models.Investor.findOne({ where: { userId } });

/**
 * Applying again makes a new application in place of the old, so an operator
 * can only ever approve the words that they read.
 */
export const applyAsInvestor = (
  context: Context,
  userId: string,
  input: ApplicationInput,
): Promise<InvestorRow> =>
  context.db.transaction(async () => {
    const { Investor, User } = context.db.models;
    const application = parseInput(applicationInput, input);
    // The two halves of a double submit take turns.
    await User.findByPk(userId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
    await Investor.destroy({ where: { userId, approvedAt: null } });
    if (await findOwnInvestor(context, userId)) {
      throw new Refusal('conflict', 'You’re already a verified investor.');
    }
    return Investor.create({ ...application, userId });
  });

/** Those that wait for the operator, oldest first. */
export const listApplications = async (
  context: Context,
  cursor?: string,
): Promise<Page<Application>> =>
  parseJson(await readPage(context, applicationPages, { cursor }));

const findApplication = async (
  { db }: Context,
  id: string,
): Promise<InvestorRow> =>
  found(
    await db.models.Investor.findOne({ where: { id, approvedAt: null } }),
    'application',
  );

/** If the directory has an entry of that name and no account, it is theirs. */
export const approveApplication = (
  context: Context,
  id: string,
): Promise<InvestorRow> =>
  context.db.transaction(async () => {
    const { userId, ...terms } = (await findApplication(context, id)).get();
    if ((await findListedInvestor(context, terms.name))?.userId) {
      throw new Refusal(
        'conflict',
        'Another account is verified under that name.',
      );
    }
    return saveInvestor(context, {
      ...terms,
      userId: found(userId, 'applicant'),
    });
  });

export const declineApplication = async (
  context: Context,
  id: string,
): Promise<void> => (await findApplication(context, id)).destroy();
