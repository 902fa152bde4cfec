import { randomBytes } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';
import type { UserRow } from '../../db/models/user';
import type { Context } from '../context';
import { found } from '../refusal';

/** The name and handle are made up, so that they tell nothing of the address. */
const newUser = (
  { clock }: Context,
  email: string | null,
): CreationAttributes<UserRow> => ({
  email,
  handle: `maker-${randomBytes(6).toString('hex')}`,
  displayName: 'Indie maker',
  createdAt: clock(),
});

export const createUser = (
  context: Context,
  email: string | null,
): Promise<UserRow> => context.db.models.User.create(newUser(context, email));

/** Gives a way to look up the account of each address. */
export const findOrCreateUsers = async (
  context: Context,
  emails: string[],
): Promise<(email: string) => UserRow> => {
  const { User } = context.db.models;
  const known = await User.findAll({ where: { email: emails } });
  const added = await User.bulkCreate(
    [...new Set(emails)]
      .filter(email => !known.some(user => user.email === email))
      .map(email => newUser(context, email)),
  );
  const users = new Map([...known, ...added].map(user => [user.email, user]));
  return email => found(users.get(email), 'account');
};

export const findOrCreateUser = async (
  context: Context,
  email: string,
): Promise<UserRow> => (await findOrCreateUsers(context, [email]))(email);
