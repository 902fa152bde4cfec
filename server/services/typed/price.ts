import { Refusal } from '../refusal';
import { readMoney } from './money';

/** A period's adjective for messages, and its spellings as a regex source. */
const PERIODS = {
  hour: { label: 'hourly', spellings: 'hour(ly)?|hr?|p/?h' },
  day: { label: 'daily', spellings: 'day|daily' },
  week: { label: 'weekly', spellings: 'week(ly)?|wk' },
  // Without the slash, `m` means million.
  month: {
    label: 'monthly',
    spellings: 'month(ly)?|mo|mth|p[./]?m|(?<=/ ?)m',
  },
  quarter: { label: 'quarterly', spellings: 'quarter(ly)?|qtr' },
  year: {
    label: 'yearly',
    spellings: 'year(ly)?|yr?|annual(ly)?|annum|p[./]?a',
  },
  once: { label: 'one-time', spellings: 'once|one[ -]?(time|off)|lifetime' },
};

export type Period = keyof typeof PERIODS;

const buildPeriodSource = (spellings: string): string =>
  `(/|\\b(per|an?|each|every|billed) )? ?(?<![a-z])(${spellings})\\b\\.?`;

/** Matches lowercase text that names `period` and nothing else. */
export const buildPeriodPattern = (period: Period): RegExp =>
  new RegExp(`^${buildPeriodSource(PERIODS[period].spellings)}$`);

const PERIOD_PATTERNS = Object.values(PERIODS).map(({ label, spellings }) => ({
  label,
  pattern: new RegExp(buildPeriodSource(spellings), 'gi'),
}));

const FREE_PATTERN = /^(always )?free( forever)?$/i;

/**
 * Minor units from an amount for one `expectedPeriod`: `9`, `$9/mo` or `free`.
 * An amount that names another period is refused, never converted.
 */
export const parsePrice = (
  input: string,
  expectedPeriod: Period,
  currency = 'USD',
): number => {
  let amount = input.replace(/\s+/g, ' ').trim();
  if (FREE_PATTERN.test(amount)) {
    return 0;
  }

  const namedLabels: string[] = [];
  for (const { label, pattern } of PERIOD_PATTERNS) {
    const remainder = amount.replace(pattern, '');
    if (remainder !== amount && /\d/.test(remainder)) {
      namedLabels.push(label);
      amount = remainder;
    }
  }

  const expectedLabel = PERIODS[expectedPeriod].label;
  const [label = expectedLabel, secondLabel] = namedLabels;
  if (secondLabel) {
    throw new Refusal(
      'invalid',
      `“${input}” is both ${label} and ${secondLabel}. Write only the ${expectedLabel} amount.`,
    );
  }
  if (label !== expectedLabel) {
    throw new Refusal(
      'invalid',
      `“${input}” is ${label}, but this field takes the ${expectedLabel} amount.`,
    );
  }
  return readMoney(amount, currency);
};
