import { data as iso4217 } from 'currency-codes';
import { z } from 'zod';

const DIGITS = new Map(iso4217.map(({ code, digits }) => [code, digits]));

const NOT_A_CURRENCY = 'Use a three-letter currency code, such as USD.';

/** An ISO 4217 code in any letter case, given back in capitals. */
export const currencyCode = z
  .string(NOT_A_CURRENCY)
  .trim()
  .toUpperCase()
  .refine(code => DIGITS.has(code), { error: NOT_A_CURRENCY, abort: true });

/** Digits after the point: two for dollars, none for yen, three for dinars. */
export const minorUnitDigits = (currency: string): number => {
  const digits = DIGITS.get(currency);
  if (digits === undefined) {
    throw new RangeError(`${currency} isn’t an ISO 4217 currency`);
  }
  return digits;
};
