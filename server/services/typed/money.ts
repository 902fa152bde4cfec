import Big from 'big.js';
import { LRUCache } from 'lru-cache';
import { minorUnitDigits } from '../currency';
import { Refusal } from '../refusal';

const MOST_MINOR_UNITS = 1e14;

const EXPONENTS: Record<string, string> = {
  k: 'e3',
  m: 'e6',
  mm: 'e6',
  b: 'e9',
};

const AMOUNT =
  /^(?<before>[^\d.,]*)(?<figure>[\d.,]+)(?:(?<suffix>k|mm?|b|e[+-]?\d\d?)(?![a-z]))?(?<after>\D*)$/;

// Groups of two are India's: 12,00,000.
const WITH_DECIMAL_POINT = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$/;
const WITH_DECIMAL_COMMA = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/;

const currencySigns = new LRUCache<string, string[]>({
  max: 200,
  memoMethod: currency =>
    (['code', 'symbol', 'narrowSymbol'] as const).map(currencyDisplay =>
      // Canadian English tells the dollars apart: US$, A$.
      (0)
        .toLocaleString('en-CA', {
          style: 'currency',
          currency,
          currencyDisplay,
        })
        .replace(/[\d\s.]/g, '')
        .toLowerCase(),
    ),
});

/** Each number that a figure could mean; the decimal point's reading first. */
const readingsOf = (figure: string): string[] => [
  ...new Set([
    ...(WITH_DECIMAL_POINT.test(figure) ? [figure.replaceAll(',', '')] : []),
    ...(WITH_DECIMAL_COMMA.test(figure)
      ? [figure.replaceAll('.', '').replace(',', '.')]
      : []),
  ]),
];

/** Minor units from money as people write it: $1,200.50, 80k, 1.200,50 €. */
export const readMoney = (typed: string, currency = 'USD'): number => {
  const refuse = (fault: string): Refusal =>
    new Refusal('invalid', `“${typed.trim()}” ${fault}`);

  const packed = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\d)[\s'’](?=\d{3}(?!\d)|(k|mm?|b)\b)/g, '');
  const {
    before = '',
    figure,
    suffix = '',
    after = '',
  } = AMOUNT.exec(packed)?.groups ?? {};
  const [reading, otherReading] = figure ? readingsOf(figure) : [];
  if (/[-−(]/.test(before)) {
    throw refuse('is below zero.');
  }
  if (!reading) {
    throw refuse('isn’t an amount. Write it like 1,200.50 or 80k.');
  }
  const signs = [before, after]
    .map(sign => sign.replace(/\s/g, ''))
    .filter(Boolean);
  if (signs.some(sign => !currencySigns.memo(currency).includes(sign))) {
    throw refuse(`must be a plain amount in ${currency}.`);
  }

  const digits = minorUnitDigits(currency);
  // 1,200 dollars and 1.200 dinars are how those are written; 1.200 dollars isn't.
  const isUsual = !suffix && figure?.includes(digits === 3 ? '.' : ',');
  if (otherReading && !isUsual) {
    throw refuse(
      `is ambiguous: write ${Big(reading)}${suffix} or ${Big(otherReading)}${suffix}.`,
    );
  }

  const minorUnits = Big(reading + (EXPONENTS[suffix] ?? suffix)).times(
    10 ** digits,
  );
  if (!minorUnits.eq(minorUnits.round())) {
    throw refuse(`has more decimals than ${currency} does.`);
  }
  if (minorUnits.gt(MOST_MINOR_UNITS)) {
    throw refuse('is too large.');
  }
  return minorUnits.toNumber();
};
