import { utc } from '@date-fns/utc';
import { dayOf } from '@knotyard/contract/calendar';
import { day } from '@knotyard/contract/fields';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { Refusal } from '../refusal';

// Two-digit years fall within fifty years of this one.
const REFERENCE = new Date('2030-01-01T00:00:00Z');

const withEitherYear = (...starts: string[]): string[] =>
  starts.flatMap(start => [`${start} yyyy`, `${start} yy`]);

const FORMATS = {
  plain: ['yyyy M d', 'yyyy MMMM d', ...withEitherYear('d MMMM', 'MMMM d')],
  dayFirst: withEitherYear('d M'),
  monthFirst: withEitherYear('M d'),
};

const DAY_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

const wordsOf = (typed: string): string =>
  typed
    .toLowerCase()
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(t|\s)\d\d?:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?|(?<=sep)t\b/g, '')
    .replace(/(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)|[\s,./\-–年月日]+/g, ' ')
    .trim();

const firstReading = (typed: string, formats: string[]): string | undefined => {
  const words = wordsOf(typed);
  for (const format of formats) {
    const moment = parse(words, format, REFERENCE, { in: utc });
    if (isValid(moment) && day.safeParse(dayOf(moment)).success) {
      return dayOf(moment);
    }
  }
  return undefined;
};

const readAs = (
  typed: string,
  kind: keyof typeof FORMATS,
): string | undefined => firstReading(typed, FORMATS[kind]);

/**
 * Infers the order from unambiguous dates such as 25/03/2026. Returns undefined
 * if they disagree, or if mixed separators suggest more than one locale.
 */
export const findDayOrder = (column: string[]): DayOrder | undefined => {
  const provenOrders = new Set<DayOrder>();
  const separators = new Set<string | undefined>();
  for (const cell of column) {
    const [order, otherOrder] = DAY_ORDERS.filter(kind => readAs(cell, kind));
    if (order) {
      separators.add(/(?<=\d)\D/.exec(cell)?.[0]);
      if (!otherOrder) {
        provenOrders.add(order);
      }
    }
  }
  const [provenOrder] = provenOrders;
  return provenOrders.size === 1 && separators.size === 1
    ? provenOrder
    : undefined;
};

/** YYYY-MM-DD from a date as people write it. */
export const readDay = (typed: string, order?: DayOrder): string => {
  const orders = order ? [order] : DAY_ORDERS;
  const [reading, otherReading] = new Set(
    ['plain' as const, ...orders].flatMap(kind => readAs(typed, kind) ?? []),
  );
  if (!reading) {
    throw new Refusal(
      'invalid',
      `“${typed}” isn’t a date. Write it like 2026-03-14.`,
    );
  }
  if (otherReading) {
    throw new Refusal(
      'invalid',
      `“${typed}” is ambiguous, as the day or the month could come first: write ${reading} or ${otherReading}.`,
    );
  }
  return reading;
};

/** YYYY-MM from a month as people write it. */
export const readMonth = (typed: string): string => {
  const first = firstReading(typed, ['yyyy M', 'M yyyy', 'MMMM yyyy']);
  if (!first) {
    throw new Refusal(
      'invalid',
      `“${typed}” isn’t a month. Write it like 2026-03.`,
    );
  }
  return first.slice(0, 7);
};
