import { LOCALE } from '../config/locale';

const MINUS = '−';
const SUFFIXES = ['', 'K', 'M', 'B', 'T'];

const USD = { style: 'currency', currency: 'USD' } as const;

// Constructing a formatter is slow on Hermes, and rows use the same few.
const formatters = new Map<string, Intl.NumberFormat>();

const getFormatter = (options: Intl.NumberFormatOptions): Intl.NumberFormat => {
  const key = JSON.stringify(options);
  const formatter =
    formatters.get(key) ?? new Intl.NumberFormat(LOCALE, options);
  formatters.set(key, formatter);
  return formatter;
};

const limitFractionDigits = (digits: number): Intl.NumberFormatOptions => ({
  minimumFractionDigits: 0,
  maximumFractionDigits: digits,
});

// Hermes on iOS has no compact notation.
const formatWithSuffix = (
  value: number,
  options: Intl.NumberFormatOptions,
  suffixIndex = 0,
): string => {
  if (Math.round(value) >= 1000 && suffixIndex < SUFFIXES.length - 1) {
    return formatWithSuffix(value / 1000, options, suffixIndex + 1);
  }
  const digits = suffixIndex > 0 && value < 100 ? 1 : 0;
  const formatter = getFormatter({
    ...options,
    ...limitFractionDigits(digits),
  });
  return formatter.format(value) + SUFFIXES[suffixIndex];
};

/** 1,284 or 71.7 */
export const formatNumber = (value: number, digits = 1): string =>
  getFormatter(limitFractionDigits(digits)).format(value);

/** 12.4K */
export const formatCompact = (value: number): string =>
  formatWithSuffix(value, {});

/** $12,400 or $19.50, from US cents. */
export const formatMoney = (cents: number): string =>
  getFormatter({
    ...USD,
    ...(cents % 100 === 0 && limitFractionDigits(0)),
  }).format(cents / 100);

/** $12,400 from US cents, which show only on a small amount: $21.60. */
export const formatRoundMoney = (cents: number): string =>
  formatMoney(cents < 100_00 ? cents : Math.round(cents / 100) * 100);

/** $12.4K, $860 or $4.50, from US cents. */
export const formatCompactMoney = (cents: number): string =>
  cents < 10_00 ? formatMoney(cents) : formatWithSuffix(cents / 100, USD);

/** Empty for a `currency` that is written with its ISO 4217 code alone. */
export const getCurrencyPrefix = (currency: string): string =>
  getFormatter({ style: 'currency', currency, ...limitFractionDigits(0) })
    .format(0)
    .replace('0', '')
    .replace(currency, '')
    .trim();

/** +12 or −6 */
export const formatChange = (change: number, digits = 1): string => {
  const size = formatNumber(Math.abs(change), digits);
  return size === '0' ? size : (change < 0 ? MINUS : '+') + size;
};

/** +37.8% or −17% */
export const formatPercent = (percent: number, digits = 1): string =>
  `${formatChange(percent, Math.abs(percent) < 100 ? digits : 0)}%`;

/** 71.7× */
export const formatRatio = (ratio: number): string =>
  `${formatNumber(ratio, ratio < 1 ? 2 : 1)}×`;
