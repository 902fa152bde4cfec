import { currencyCode } from '../../currency';
import { DEFAULT_PAY_PERIOD, saveJob } from '../../directory/jobs';
import { parseInput, Refusal } from '../../refusal';
import { buildPeriodPattern, parsePrice } from '../../typed/price';
import {
  isBlankCell,
  readChoice,
  readFlag,
  readText,
  readWebAddress,
} from '../cells';
import { findProductId } from '../findProduct';
import {
  type ImportKind,
  optional,
  required,
  rowByRow,
  type RowOf,
  type Surroundings,
} from '../importKind';

const readPeriod = readChoice({
  year: buildPeriodPattern('year'),
  month: buildPeriodPattern('month'),
  hour: buildPeriodPattern('hour'),
});

const readPay = (typed: string, { cells }: Surroundings): number => {
  const currency = currencyCode.safeParse(cells.currency).data;
  if (!currency) {
    throw new Refusal('invalid', 'Pay can’t be read without its currency.');
  }
  const periodCell = cells.period ?? '';
  const period = isBlankCell(periodCell)
    ? DEFAULT_PAY_PERIOD
    : readPeriod(periodCell);
  return parsePrice(typed, period, currency);
};

const columns = {
  company: required(readText),
  title: required(readText),
  'pay min': required(readPay, 'payMinCents'),
  'pay max': required(readPay, 'payMaxCents'),
  currency: required(typed => parseInput(currencyCode, typed)),
  location: required(readText),
  'apply url': required(readWebAddress, 'applyUrl'),
  period: optional(readPeriod),
  remote: optional(readFlag),
};

export const jobs: ImportKind<RowOf<typeof columns>> = {
  columns,
  keyOf: row => `${row.title} at ${row['apply url']}`,
  save: rowByRow(async (context, row) =>
    saveJob(context, await findProductId(context, 'company', row.company), {
      ...row,
      payMinCents: row['pay min'],
      payMaxCents: row['pay max'],
      applyUrl: row['apply url'],
    }),
  ),
};
