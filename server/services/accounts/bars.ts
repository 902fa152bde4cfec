import type { UserRow } from '../../db/models/user';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Identity } from './openId';
import { hashEmail, keyedHash } from './tokens';

/** A confirmed mail address, or an identity at a provider. */
export type Credential = string | Identity;

const hashCredential = (context: Context, credential: Credential): string =>
  typeof credential === 'string'
    ? hashEmail(context, credential)
    : keyedHash(
        context,
        'identity',
        `${credential.issuer} ${credential.subject}`,
      );

export const suspended = (): Refusal =>
  new Refusal('suspended', 'This account is suspended. Contact us to appeal.');

/** Only for a credential that was proved, or the refusal would give it away. */
export const refuseIfBarred = async (
  context: Context,
  credential: Credential,
): Promise<void> => {
  if (
    await context.db.models.SignInBar.findByPk(
      hashCredential(context, credential),
    )
  ) {
    throw suspended();
  }
};

const hashesOf = async (context: Context, user: UserRow): Promise<string[]> => {
  const identities = await context.db.models.Identity.findAll({
    where: { userId: user.id },
  });
  return [...identities, ...(user.email ? [user.email] : [])].map(credential =>
    hashCredential(context, credential),
  );
};

/** Bars a user's address and identities, also once the account is deleted. */
export const barCredentials = async (
  context: Context,
  user: UserRow,
): Promise<void> => {
  await context.db.models.SignInBar.bulkCreate(
    (await hashesOf(context, user)).map(keyHash => ({ keyHash })),
    { ignoreDuplicates: true },
  );
};

export const unbarCredentials = async (
  context: Context,
  user: UserRow,
): Promise<void> => {
  await context.db.models.SignInBar.destroy({
    where: { keyHash: await hashesOf(context, user) },
  });
};
