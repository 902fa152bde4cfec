import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { noInput } from '../fields';

export const healthEndpoints = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    // Not `public`, which would let a cache answer for a dead database.
    access: 'optional',
    summary: '200 when the database answers',
    input: noInput,
    answer: z.object({ status: z.literal('ok') }),
  },
} as const satisfies EndpointGroup;
