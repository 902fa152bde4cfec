import { email } from '@knotyard/contract/fields';
import { parseInput, Refusal } from '../refusal';
import { readDay } from '../typed/day';
import { readMoney } from '../typed/money';
import { parsePrice } from '../typed/price';
import { webAddress } from '../webAddress';
import type { Surroundings } from './importKind';

const NULL_MARKER = /^(\$? ?[-–—]+|#?n\/a|na|nan|null|none|\\n)$/i;

export const isBlankCell = (cell: string): boolean =>
  cell === '' || NULL_MARKER.test(cell);

export const readText = (typed: string): string => typed.replace(/\s+/g, ' ');

export const readDollars = (typed: string): number => readMoney(typed);

export const readMonthlyPrice = (cell: string): number =>
  parsePrice(cell, 'month');

export const readDate = (typed: string, { dayOrder }: Surroundings): string =>
  readDay(typed, dayOrder());

/** Accepts one address: bare, as `mailto:address` or as `Name <address>`. */
export const readEmail = (cell: string): string =>
  parseInput(email, cell.replace(/^mailto:|^[^@]*<|>$/gi, ''));

export const readWebAddress = (typed: string): string =>
  parseInput(webAddress, typed);

/** A name may hold a comma, so long as something else parts the names. */
export const readNames = (typed: string): string[] => {
  const names = typed
    .split(/[;|\r\n]/.test(typed) ? /[;|\r\n]/ : ',')
    .map(name => readText(name.trim()))
    .filter(Boolean);
  return [...new Map(names.map(name => [name.toLowerCase(), name])).values()];
};

/** Reads one of a few values, each given with the other ways to spell it. */
export const readChoice =
  <Value extends string>(spellings: Record<Value, RegExp>) =>
  (typed: string): Value => {
    const values = Object.keys(spellings) as Value[];
    const value = values.find(one => spellings[one].test(typed.toLowerCase()));
    if (!value) {
      throw new Refusal(
        'invalid',
        `“${typed}” isn’t one of: ${values.join(', ')}.`,
      );
    }
    return value;
  };

const readYesOrNo = readChoice({
  yes: /^(y|yes|true|1|x|✓|remote)$/,
  no: /^(n|no|false|0|on-?site|hybrid)$/,
});

export const readFlag = (typed: string): boolean =>
  readYesOrNo(typed) === 'yes';
