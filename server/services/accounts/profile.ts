import type { User } from '@knotyard/contract/api/people';
import { profileInput } from '@knotyard/contract/api/profile';
import { z } from 'zod';
import { accountById } from '../../db/queries/accounts';
import { parseJson } from '../../db/statement';
import type { Context } from '../context';
import { refuseDuplicate } from '../duplicates';
import { storePicture } from '../pictures';
import { found, parseInput } from '../refusal';

const profileChanges = profileInput.extend({
  avatar: z.instanceof(Buffer).nullable().optional(),
});

export const readAccount = async (
  { db }: Context,
  userId: string,
): Promise<User> =>
  parseJson(found(await db.read(accountById, { userId }), 'account'));

/** An `avatar` that is left out is kept; null removes it. */
export const updateProfile = async (
  context: Context,
  userId: string,
  input: z.input<typeof profileChanges>,
): Promise<void> => {
  const { avatar, ...names } = parseInput(profileChanges, input);
  await context.db.transaction(async () => {
    const avatarId =
      avatar && (await storePicture(context, userId, 'avatar', avatar));
    await context.db.models.User.update(
      { ...names, avatarId, profileChosen: true },
      { where: { id: userId } },
    ).catch(refuseDuplicate('handle', 'That handle is taken.'));
  });
};

/** An account holds an address only once our own code has confirmed it. */
export const isOperator = (
  { settings }: Context,
  { email }: Pick<User, 'email'>,
): boolean => email !== null && settings.OPERATOR_EMAILS.includes(email);
