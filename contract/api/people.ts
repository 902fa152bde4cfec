import { z } from 'zod';
import { count, id, instant } from '../fields';

export const role = z.enum(['founder', 'investor', 'both']);
export type Role = z.infer<typeof role>;

/** All that a byline shows of someone. */
export const person = z
  .object({
    id,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.url().nullable(),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof person>;

/** An account as its owner sees it. Never part of a public answer. */
export const user = person
  .extend({
    authId: z.uuid(),
    email: z.string().nullable(),
    role,
    knots: count,
    profileChosen: z
      .boolean()
      .describe('False while the name and handle are the ones we made up'),
    createdAt: instant,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof user>;
