import type { z } from 'zod';

/** Saved JSON, or undefined if it is missing, damaged or of another shape. */
export const parseSaved = <Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | undefined => {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
};
