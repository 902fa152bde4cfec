import Big from 'big.js';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { JobPay } from '../services/directory/jobs';
import type { Refusal } from '../services/refusal';
import { dated, percent, signed } from '../services/stacks/reportWords';

// Constructing a formatter, as toLocaleString does, costs more than using it.
const numberFormats = new Map<string, Intl.NumberFormat>();

const formatNumber = (
  value: number,
  options: Intl.NumberFormatOptions,
): string => {
  const key = JSON.stringify(options);
  const numberFormat =
    numberFormats.get(key) ?? new Intl.NumberFormat('en-US', options);
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
};

/** From a day or an ISO instant, by UTC. */
export const writeDay = (when: string): string =>
  dated(when.slice(0, 10), 'MMM d, yyyy');

export const writeAgo = (when: Date, now: Date): string =>
  now.getTime() - when.getTime() < 60_000
    ? 'just now'
    : formatDistanceStrict(when, now, { addSuffix: true });

export const writeMoney = (
  minorUnits: number,
  currency = 'USD',
  digits = 2,
): string =>
  formatNumber(minorUnits / 10 ** digits, {
    style: 'currency',
    currency,
    trailingZeroDisplay: 'stripIfInteger',
  });

export const formatPay = (pay: JobPay): string => {
  const range = [pay.payMinCents, pay.payMaxCents]
    .map(amount => writeMoney(amount, pay.currency, pay.currencyDigits))
    .join('–');
  return `${range} per ${pay.period}`;
};

/** Rounded to whole dollars from $100 up. */
export const formatMrr = (cents: number): string =>
  writeMoney(cents < 100_00 ? cents : Math.round(cents / 100) * 100);

export const formatGrowth = (growthPct: number): string =>
  `${signed(growthPct, percent)} in 3 months`;

/** Such as $12.4K. */
export const writeShortDollars = (cents: number): string =>
  formatNumber(cents / 100, {
    style: 'currency',
    currency: 'USD',
    notation: 'compact',
    minimumFractionDigits: 0,
    maximumFractionDigits: cents < 100_000 ? 0 : 1,
    maximumSignificantDigits: 3,
    roundingPriority: 'lessPrecision',
  });

/** An amount for an input, written so that it reads back the same. */
export const typeMoney = (minorUnits: number | null, digits = 2): string =>
  minorUnits === null
    ? ''
    : Big(minorUnits)
        .div(10 ** digits)
        .toFixed(digits)
        .replace(/\.0+$/, '');

export const describeRefusal = ({ code, message, details }: Refusal): string =>
  code === 'rate_limited' && details.retryAfterSeconds
    ? `${message} Try again in ${formatDistanceStrict(0, details.retryAfterSeconds * 1000, { roundingMethod: 'ceil' })}.`
    : message;
