import { z } from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  expired: 400,
  provider_refused: 400,
  signed_out: 401,
  bad_signature: 401,
  forbidden: 403,
  own_launch: 403,
  blocked: 403,
  suspended: 403,
  confirmation_needed: 403,
  not_found: 404,
  conflict: 409,
  email_needed: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  mail_refused: 502,
  provider_unreachable: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorAnswer = z
  .object({
    error: z.string().describe('A sentence for people'),
    code: z.string().describe('A stable word for programs'),
    field: z.string().optional().describe('The input at fault, if one is'),
  })
  .meta({ id: 'Error' });
export type ErrorAnswer = z.infer<typeof errorAnswer>;
