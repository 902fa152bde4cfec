import { utc } from '@date-fns/utc';
import { startOf } from '@knotyard/contract/calendar';
import { format } from 'date-fns/format';

const numberIn = (
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat['format'] =>
  new Intl.NumberFormat('en-US', options).format;

export const figure = numberIn({});

const dollars = numberIn({
  style: 'currency',
  currency: 'USD',
  trailingZeroDisplay: 'stripIfInteger',
});

export const price = (cents: number): string =>
  cents === 0 ? 'Free' : dollars(cents / 100);

export const percent = (value: number): string =>
  `${figure(value < 1 ? Number(value.toPrecision(1)) : Math.round(value))}%`;

export const signed = (
  value: number,
  write: (size: number) => string = figure,
): string => (value < 0 ? '−' : '+') + write(Math.abs(value));

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${figure(count)} ${count === 1 ? one : many}`;

export const dated = (dayOrMonth: string, pattern: string): string =>
  format(startOf(dayOrMonth), pattern, { in: utc });
