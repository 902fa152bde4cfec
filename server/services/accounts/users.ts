import { randomBytes } from 'node:crypto';
import type { UserRow } from '../../db/models/user';
import type { Context } from '../context';

/** The name and handle are made up, so that they tell nothing of the address. */
export const createUser = (
  { db, clock }: Context,
  email: string | null,
): Promise<UserRow> =>
  db.models.User.create({
    email,
    handle: `maker-${randomBytes(5).toString('hex')}`,
    displayName: 'Indie maker',
    createdAt: clock(),
  });

export const findOrCreateUser = async (
  context: Context,
  email: string,
): Promise<UserRow> =>
  (await context.db.models.User.findOne({ where: { email } })) ??
  createUser(context, email);
