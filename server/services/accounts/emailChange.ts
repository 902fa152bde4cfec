import type { CodeProof } from '@knotyard/contract/api/auth';
import { websitePaths } from '@knotyard/contract/website';
import { UniqueConstraintError } from 'sequelize';
import type { UserRow } from '../../db/models/user';
import { anyBelonging } from '../../db/queries/accounts';
import type { Context } from '../context';
import { composeMail } from '../mail/composeMail';
import { found, type Refusal, refuseField } from '../refusal';
import { toAdd } from './attempts';
import { refuseIfBarred, suspended } from './bars';
import { type Client, nameDevice } from './client';
import { proveCode, requestCode } from './codes';
import { requireConfirmation } from './confirmation';
import { type Caller, startSession } from './sessions';

interface EmailChange {
  /** A session on the address's own account, when the caller has joined it. */
  joinedToken?: string;
}

const addressTaken = (): Refusal =>
  refuseField(
    'email',
    'That address has its own Knotyard account. To keep just that one, delete this account, then link your provider under Security there.',
    'conflict',
  );

/** Moves a provider's newcomer, who has nothing to lose, to their old account. */
const joinAccounts = async (
  { db }: Context,
  newcomer: UserRow,
  holder: UserRow,
): Promise<void> => {
  if (holder.suspendedAt) {
    throw suspended();
  }
  const belongings = await db.query(anyBelonging, { userId: newcomer.id });
  if (newcomer.email || belongings.length > 0) {
    throw addressTaken();
  }
  await db.models.Identity.update(
    { userId: holder.id },
    { where: { userId: newcomer.id } },
  );
  await newcomer.destroy();
};

const warnFormerAddress = (
  { mailer, logger, settings }: Context,
  former: string,
): Promise<void> =>
  mailer
    .send(
      composeMail(former, {
        subject: 'Your Knotyard email address was changed',
        heading: 'Your email address was changed',
        body: 'This address no longer signs in to your Knotyard account. If that wasn’t your doing, tell us at once.',
        action: {
          label: 'Contact Knotyard',
          url: settings.PUBLIC_URL + websitePaths.contact,
        },
        footnote: 'This is the last email about the account to this address.',
      }),
    )
    .catch(err => logger.warn({ err }, 'A former address wasn’t warned'));

export const requestEmailChange = async (
  context: Context,
  caller: Caller,
  input: { email: string },
  client: Client,
): Promise<{ attempt: string }> => {
  await requireConfirmation(context, caller);
  return requestCode(context, toAdd(caller), input, client);
};

/** Gives the account its first address, or another, once the code proves it. */
export const changeEmail = async (
  context: Context,
  caller: Caller,
  proof: CodeProof,
  client: Client,
): Promise<EmailChange> => {
  const { db } = context;
  await requireConfirmation(context, caller);
  const email = await proveCode(context, toAdd(caller), proof);
  await refuseIfBarred(context, email);

  const change = async (): Promise<EmailChange> => {
    const user = found(
      await db.models.User.findByPk(caller.userId, { lock: true }),
      'account',
    );
    const holder = await db.models.User.findOne({ where: { email } });
    if (holder && holder.id !== user.id) {
      await joinAccounts(context, user, holder);
      const session = { userId: holder.id, device: nameDevice(client) };
      return { joinedToken: await startSession(context, session) };
    }
    const former = user.email;
    await user.update({ email });
    if (former && former !== email) {
      db.afterCommit(() => warnFormerAddress(context, former));
    }
    return {};
  };
  return db.transaction(change).catch(error => {
    throw error instanceof UniqueConstraintError ? addressTaken() : error;
  });
};
