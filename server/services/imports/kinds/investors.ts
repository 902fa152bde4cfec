import { findOrCreateUser } from '../../accounts/users';
import type { Context } from '../../context';
import { saveInvestor } from '../../directory/investors';
import {
  readChoice,
  readDollars,
  readEmail,
  readNames,
  readText,
} from '../cells';
import { findProductId } from '../findProduct';
import {
  type ImportKind,
  optional,
  required,
  rowByRow,
  type RowOf,
} from '../importKind';

const columns = {
  name: required(readText),
  type: required(
    readChoice({
      fund: /^(vc|(vc |venture )?funds?)$/,
      angel: /^angel(s| investor)?$/,
    }),
  ),
  'check min': required(readDollars, 'checkMinCents'),
  'check max': required(readDollars, 'checkMaxCents'),
  email: optional(readEmail, 'userId'),
  portfolio: optional(readNames),
};

const findPortfolio = async (
  context: Context,
  names: string[],
): Promise<string[]> => {
  const productIds = [];
  for (const name of names) {
    productIds.push(await findProductId(context, 'portfolio', name));
  }
  return productIds;
};

export const investors: ImportKind<RowOf<typeof columns>> = {
  columns,
  keyOf: row => row.name,
  save: rowByRow(async (context, row) =>
    saveInvestor(context, {
      ...row,
      checkMinCents: row['check min'],
      checkMaxCents: row['check max'],
      userId: row.email && (await findOrCreateUser(context, row.email)).id,
      portfolio: row.portfolio && (await findPortfolio(context, row.portfolio)),
    }),
  ),
};
