import { z } from 'zod';
import { MAX_LENGTH } from './limits';

export const countCodePoints = (value: string): number => [...value].length;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = (value: string): boolean =>
  !value.includes('\0') && !/[\uD800-\uDFFF]/u.test(value);

const storable = z
  .string({ error: 'Fill this in.' })
  .refine(isStorable, 'This holds a character that can’t be stored.');

/** Trimmed text that may span lines. */
export const prose = (max: number, min = 1): z.ZodString =>
  storable
    .trim()
    .overwrite(value => value.replace(/\r\n?/g, '\n'))
    .min(min, 'Fill this in.')
    .refine(
      value => countCodePoints(value) <= max,
      `Use at most ${max} characters.`,
    )
    .meta({ maxLength: max });

/** Trimmed text on one line: each run of white space becomes a space. */
export const line = (max: number, min = 1): z.ZodString =>
  prose(max, min).overwrite(value => value.replace(/\s+/g, ' '));

/** A value made by a program, such as a token: taken exactly as it is. */
export const opaque = (max: number): z.ZodString => storable.min(1).max(max);

// Fifteen digits at most, so that an id is exact as a JavaScript number too.
export const id = z.string().regex(/^[1-9]\d{0,14}$/, 'This isn’t an id.');

const PLAUSIBLE_YEAR = /^(19|2\d)/;

const NOT_A_DAY = 'Use a real date, such as 2026-03-14.';
export const day = z.iso.date(NOT_A_DAY).regex(PLAUSIBLE_YEAR, NOT_A_DAY);

export const month = z
  .string()
  .regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Use a month, such as 2026-03.');

export const instant = z.iso.datetime({ offset: true }).regex(PLAUSIBLE_YEAR);

export const count = z.int().nonnegative();

/** Minor units of a currency; US cents unless a currency stands beside it. */
export const cents = z.int().nonnegative();

export const email = line(MAX_LENGTH.email)
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an email address, such as you@example.com.');

export const flag = z.union([z.boolean(), z.stringbool()]);

export const noInput = z.object({});

export const byId = z.object({ id });

export const paged = z.object({ cursor: opaque(400).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PageSchema<Item extends z.ZodType> = z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}>;

export const pageOf = <Item extends z.ZodType>(item: Item): PageSchema<Item> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
