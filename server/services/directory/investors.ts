import { investorType } from '@knotyard/contract/api/directory';
import type { AnswerOf, ValidInputOf } from '@knotyard/contract/endpoints';
import { id, line } from '@knotyard/contract/fields';
import { MAX_LENGTH } from '@knotyard/contract/limits';
import { z } from 'zod';
import type { InvestorRow } from '../../db/models/investor';
import {
  investorPages,
  listedInvestorNamed,
  replaceHoldings,
} from '../../db/queries/investors';
import type { JsonText } from '../../db/statement';
import type { Context } from '../context';
import { refuseDuplicate } from '../duplicates';
import { readPage } from '../paging';
import { found, parseInput } from '../refusal';

const MAX_PORTFOLIO = 200;

const NO_CHECK = 'Enter a check size above zero.';
const check = z.int(NO_CHECK).positive(NO_CHECK);

export const investorTerms = z
  .object({
    name: line(MAX_LENGTH.investorName),
    type: investorType,
    checkMinCents: check,
    checkMaxCents: check,
  })
  .refine(terms => terms.checkMaxCents >= terms.checkMinCents, {
    path: ['checkMaxCents'],
    error: 'The largest check can’t be below the smallest.',
  });

const investorInput = investorTerms.safeExtend({
  userId: id.optional(),
  portfolio: z
    .array(id)
    .max(MAX_PORTFOLIO, `List at most ${MAX_PORTFOLIO} products.`)
    .optional(),
});
type InvestorInput = z.input<typeof investorInput>;

export const readInvestors = (
  context: Context,
  filters: ValidInputOf<'listInvestors'>,
): Promise<JsonText<AnswerOf<'listInvestors'>>> =>
  readPage(context, investorPages, filters);

export const findListedInvestor = async (
  { db }: Context,
  name: string,
): Promise<InvestorRow | null> => {
  const [listed] = await db.query(listedInvestorNamed, { name });
  return db.models.Investor.findByPk(listed?.id);
};

/**
 * The operator's way to add an approved investor, or update the one of that
 * name. A `userId` or `portfolio` that is left out keeps its value.
 */
export const saveInvestor = (
  context: Context,
  input: InvestorInput,
): Promise<InvestorRow> =>
  context.db.transaction(async () => {
    const { db, clock } = context;
    const { userId, portfolio, ...terms } = parseInput(investorInput, input);
    const investor =
      (await findListedInvestor(context, terms.name))?.set(terms) ??
      db.models.Investor.build({ ...terms, approvedAt: clock() });

    if (userId) {
      await db.models.Investor.destroy({ where: { userId, approvedAt: null } });
      investor.userId = userId;
    }
    await investor
      .save()
      .catch(
        refuseDuplicate(
          'userId',
          'That account is already another investor’s.',
        ),
      );
    if (portfolio) {
      await db.query(replaceHoldings, {
        investorId: investor.id,
        productIds: portfolio,
      });
    }
    return investor;
  });

/** Takes an investor out of the directory, with their watches. */
export const removeInvestor = async (
  { db }: Context,
  investorId: string,
): Promise<void> =>
  found(await db.models.Investor.findByPk(investorId), 'investor').destroy();
