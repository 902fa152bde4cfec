import { email } from '@knotyard/contract/fields';
import type { SignInBarRow } from '../../db/models/signInBar';
import type { UserRow } from '../../db/models/user';
import { setHiddenBySuspension } from '../../db/queries/moderation/content';
import { deleteVotesByUser } from '../../db/queries/moderation/accounts';
import { barCredentials, unbarCredentials } from '../accounts/bars';
import { signOutEverywhere } from '../accounts/devices';
import { isOperator } from '../accounts/profile';
import { hashEmail } from '../accounts/tokens';
import type { Context } from '../context';
import { deleteAccount } from '../privacy/deletion';
import { found, Refusal } from '../refusal';
import { queueRevenueRefresh } from './content';
import { type AuditEvent, runAudited, type Operator } from './auditLog';
import { acquireModerationLocks } from './locks';

/** The row lock blocks the user's own writes until commit. */
const lockUser = async (
  context: Context,
  userId: string,
  expectedStatus: 'active' | 'suspended',
): Promise<UserRow> => {
  await acquireModerationLocks(context);
  const user = found(
    await context.db.models.User.findByPk(userId, { lock: true }),
    'person',
  );
  if (Boolean(user.suspendedAt) !== (expectedStatus === 'suspended')) {
    throw new Refusal(
      'conflict',
      user.suspendedAt
        ? 'They are already suspended.'
        : 'They aren’t suspended.',
    );
  }
  return user;
};

const toAuditEvent = (
  action: AuditEvent['action'],
  { id, displayName }: UserRow,
): AuditEvent => ({
  action,
  subjectType: 'person',
  subjectId: id,
  subject: displayName,
  personId: id,
});

export const suspendUser = (
  context: Context,
  operator: Operator,
  userId: string,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    const { db, clock } = context;
    const user = await lockUser(context, userId, 'active');
    if (isOperator(context, user)) {
      throw new Refusal('forbidden', 'An operator can’t be suspended.');
    }
    await user.update({ suspendedAt: clock() });
    await barCredentials(context, user);
    await signOutEverywhere(context, userId);
    await db.query(setHiddenBySuspension, { userId, isSuspended: true });
    await db.query(deleteVotesByUser, { userId });
    return toAuditEvent('suspend', user);
  });

/** Does not restore the votes that `suspendUser` deleted. */
export const reinstateUser = (
  context: Context,
  operator: Operator,
  userId: string,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    const { db } = context;
    const user = await lockUser(context, userId, 'suspended');
    await user.update({ suspendedAt: null });
    await unbarCredentials(context, user);
    await db.query(setHiddenBySuspension, { userId, isSuspended: false });
    for (const { id } of await db.models.Product.findAll({
      where: { ownerId: userId },
    })) {
      await queueRevenueRefresh(context, id);
    }
    return toAuditEvent('reinstate', user);
  });

/** A suspended user cannot sign in to request deletion. Sign-in bars remain. */
export const deleteSuspendedAccount = (
  context: Context,
  operator: Operator,
  userId: string,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    await lockUser(context, userId, 'suspended');
    await deleteAccount(context, userId);
    return { action: 'delete', subjectType: 'person' };
  });

/** Finds the sign-in bar of `emailInput` if its suspended account was deleted. */
export const findOrphanedBar = async (
  context: Context,
  emailInput: string,
): Promise<SignInBarRow | null> => {
  const { SignInBar, User } = context.db.models;
  const address = email.safeParse(emailInput).data;
  if (!address) {
    return null;
  }
  const user = await User.findOne({ where: { email: address } });
  return user?.suspendedAt
    ? null
    : SignInBar.findByPk(hashEmail(context, address));
};

export const deleteOrphanedBar = (
  context: Context,
  operator: Operator,
  address: string,
): Promise<AuditEvent> =>
  runAudited(context, operator, async () => {
    await found(await findOrphanedBar(context, address), 'bar').destroy();
    return { action: 'remove', subjectType: 'bar' };
  });
