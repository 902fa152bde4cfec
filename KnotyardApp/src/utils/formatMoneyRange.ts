import { formatNumber, getCurrencyPrefix } from './formatNumber';

const SCALES = [
  { suffix: 'M', size: 1_000_000, step: 10_000 },
  { suffix: 'K', size: 1_000, step: 100 },
];

/** 82.5K, but only where that is the exact amount. */
const formatAbbreviated = (amount: number): string | undefined => {
  const scale = SCALES.find(({ size }) => amount >= size);
  return scale && amount % scale.step === 0
    ? formatNumber(amount / scale.size, 2) + scale.suffix
    : undefined;
};

/**
 * €80K–100K or $17.50–22.00, from minor units and never rounded. `digits` is
 * ISO 4217's, which for some currencies is not what a phone's Intl assumes.
 */
export const formatMoneyRange = (
  min: number,
  max: number,
  currency = 'USD',
  digits = 2,
): string => {
  const amounts = [min, max].map(minorUnits => minorUnits / 10 ** digits);
  const decimals = amounts.every(Number.isInteger) ? 0 : digits;
  const formatFull = (amount: number): string =>
    amount
      .toFixed(decimals)
      .replace(/^\d+/, whole => formatNumber(Number(whole)));

  const bounds = amounts.map(
    amounts.every(formatAbbreviated) ? formatAbbreviated : formatFull,
  );
  return getCurrencyPrefix(currency) + bounds.join('–');
};
