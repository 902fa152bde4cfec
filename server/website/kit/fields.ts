import { z } from 'zod';
import { Refusal } from '../../services/refusal';
import { readDay, readMonth } from '../../services/typed/day';
import { readMoney } from '../../services/typed/money';
import { parsePrice, type Period } from '../../services/typed/price';

// How a form's text becomes a service's input. The rules are the service's.

export const text = z.string().default('');

export const checkbox = text.transform(Boolean);

/** The form's one file; undefined when none was chosen. */
export const upload = z.instanceof(Buffer).optional();

/** What a `PictureField` asks for: a new picture, null for none, or no change. */
export const pictureChange = (
  file: Buffer | undefined,
  dropPicture: boolean,
): Buffer | null | undefined => file ?? (dropPicture ? null : undefined);

const MAX_FIGURE_LENGTH = 60;

const figure = <Value>(read: (typed: string) => Value): z.ZodType<Value> =>
  z
    .string()
    .trim()
    .max(MAX_FIGURE_LENGTH, 'That is too long.')
    .default('')
    .transform((typed, check) => {
      try {
        return read(typed);
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        check.addIssue(typed ? error.message : 'Fill this in.');
        return z.NEVER;
      }
    });

/** Cents, from `$1,200` or `80k`. */
export const dollars = figure(readMoney);

/** Minor units for one `period`. It also accepts `free` and `$9/mo`. */
export const pricePer = (
  period: Period,
  currency?: string,
): z.ZodType<number> => figure(input => parsePrice(input, period, currency));

export const typedDay = figure(readDay);
export const typedMonth = figure(readMonth);

/** Null when it is left blank. */
export const optional = <Value>(
  field: z.ZodType<Value>,
): z.ZodType<Value | null> =>
  text
    .transform((typed): unknown => typed.trim() || null)
    .pipe(field.nullable());

/** The rows of a `FieldRows`. */
export const rows = <Shape extends z.ZodRawShape>(
  columns: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>[]> =>
  z.array(z.object(columns)).default([]);
