import { LOCALE } from '../config/locale';

const MINUS = '−';
const SUFFIXES = ['', 'K', 'M', 'B', 'T'];

// Making a formatter is slow on Hermes, and rows ask for the same few.
const formatters = new Map<string, Intl.NumberFormat>();

const formatter = (options: Intl.NumberFormatOptions): Intl.NumberFormat => {
  const key = JSON.stringify(options);
  const made = formatters.get(key) ?? new Intl.NumberFormat(LOCALE, options);
  formatters.set(key, made);
  return made;
};

const upTo = (digits: number): Intl.NumberFormatOptions => ({
  minimumFractionDigits: 0,
  maximumFractionDigits: digits,
});

const inCurrency = (currency: string): Intl.NumberFormatOptions => ({
  style: 'currency',
  currency,
});

const toMajorUnits = (minorUnits: number, currency: string): number => {
  const { maximumFractionDigits = 2 } = formatter(
    inCurrency(currency),
  ).resolvedOptions();
  return minorUnits / 10 ** maximumFractionDigits;
};

// Hermes on iOS has no compact notation.
const shorten = (
  value: number,
  options: Intl.NumberFormatOptions,
  step = 0,
): string => {
  if (Math.round(value) >= 1000 && step < SUFFIXES.length - 1) {
    return shorten(value / 1000, options, step + 1);
  }
  const digits = step > 0 && value < 100 ? 1 : 0;
  return (
    formatter({ ...options, ...upTo(digits) }).format(value) + SUFFIXES[step]
  );
};

/** 1,284 or 71.7 */
export const formatNumber = (value: number, digits = 1): string =>
  formatter(upTo(digits)).format(value);

/** 12.4K */
export const formatCompact = (value: number): string => shorten(value, {});

/** $12,400 or $19.50, from minor units. */
export const formatMoney = (minorUnits: number, currency = 'USD'): string => {
  const amount = toMajorUnits(minorUnits, currency);
  return formatter({
    ...inCurrency(currency),
    ...(Number.isInteger(amount) && upTo(0)),
  }).format(amount);
};

/** $12,400 from US cents, which show only on a small amount: $21.60. */
export const formatRoundMoney = (cents: number): string =>
  formatMoney(cents < 100_00 ? cents : Math.round(cents / 100) * 100);

/** $12.4K, $860 or $4.50, from minor units. */
export const formatCompactMoney = (
  minorUnits: number,
  currency = 'USD',
): string => {
  const amount = toMajorUnits(minorUnits, currency);
  return amount < 10
    ? formatMoney(minorUnits, currency)
    : shorten(amount, inCurrency(currency));
};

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
