import type { ErrorCode } from '@knotyard/contract/errors';
import type { z } from 'zod';

interface RefusalDetails {
  /** What is wrong with each input at fault, by its dotted path. */
  faults?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A request that a rule turns down. Its message is written for the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}

export const refuseField = (
  field: string,
  message: string,
  code: ErrorCode = 'invalid',
): Refusal => new Refusal(code, message, { faults: { [field]: message } });

export const notFound = (what: string): Refusal =>
  new Refusal('not_found', `We can’t find that ${what}.`);

export const found = <Value>(
  value: Value | null | undefined,
  what: string,
): Value => {
  if (value === null || value === undefined) {
    throw notFound(what);
  }
  return value;
};

// An input that may take several shapes is judged by the one it is nearest to.
const narrowDown = (issue: z.core.$ZodIssue): z.core.$ZodIssue[] =>
  issue.code === 'invalid_union' && issue.path.length === 0
    ? (issue.errors.toSorted((a, b) => a.length - b.length)[0] ?? [issue])
    : [issue];

export const parseInput = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> => {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const faults: Record<string, string> = {};
  for (const { path, message } of result.error.issues.flatMap(narrowDown)) {
    faults[path.join('.')] ??= message;
  }
  const [message = 'That input isn’t valid.'] = Object.values(faults);
  throw new Refusal('invalid', message, { faults });
};
