import { email } from '@knotyard/contract/fields';
import type { SignInBarRow } from '../../db/models/signInBar';
import type { UserRow } from '../../db/models/user';
import { setHiddenBySuspension } from '../../db/queries/moderation/content';
import { deleteVotesOf } from '../../db/queries/moderation/people';
import { barCredentials, unbarCredentials } from '../accounts/bars';
import { signOutEverywhere } from '../accounts/devices';
import { isOperator } from '../accounts/profile';
import { hashEmail } from '../accounts/tokens';
import type { Context } from '../context';
import { closeEndedBoards } from '../launches/board';
import { eraseAccount } from '../privacy/deletion';
import { found, Refusal } from '../refusal';
import { catchUpOnMilestones } from './content';
import { type Deed, onRecord, type Operator } from './record';

/** Freezes past ranks, then holds off the person's writes until the commit. */
const holdPerson = async (
  context: Context,
  userId: string,
  expected: 'active' | 'suspended',
): Promise<UserRow> => {
  await closeEndedBoards(context);
  const user = found(
    await context.db.models.User.findByPk(userId, { lock: true }),
    'person',
  );
  if (Boolean(user.suspendedAt) !== (expected === 'suspended')) {
    throw new Refusal(
      'conflict',
      user.suspendedAt
        ? 'They are already suspended.'
        : 'They aren’t suspended.',
    );
  }
  return user;
};

const deedOn = (
  action: Deed['action'],
  { id, displayName }: UserRow,
): Deed => ({
  action,
  subjectType: 'person',
  subjectId: id,
  subject: displayName,
  personId: id,
});

export const suspendPerson = (
  context: Context,
  operator: Operator,
  userId: string,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    const { db, clock } = context;
    const user = await holdPerson(context, userId, 'active');
    if (isOperator(context, user)) {
      throw new Refusal('forbidden', 'An operator can’t be suspended.');
    }
    await user.update({ suspendedAt: clock() });
    await barCredentials(context, user);
    await signOutEverywhere(context, userId);
    await db.query(setHiddenBySuspension, { userId, isSuspended: true });
    await db.query(deleteVotesOf, { userId });
    return deedOn('suspend', user);
  });

/** Their votes don't come back. */
export const reinstatePerson = (
  context: Context,
  operator: Operator,
  userId: string,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    const { db } = context;
    const user = await holdPerson(context, userId, 'suspended');
    await user.update({ suspendedAt: null });
    await unbarCredentials(context, user);
    await db.query(setHiddenBySuspension, { userId, isSuspended: false });
    for (const { id } of await db.models.Product.findAll({
      where: { ownerId: userId },
    })) {
      await catchUpOnMilestones(context, id);
    }
    return deedOn('reinstate', user);
  });

/** For someone who can't sign in to do it. Their credentials stay barred. */
export const deleteSuspendedAccount = (
  context: Context,
  operator: Operator,
  userId: string,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    await holdPerson(context, userId, 'suspended');
    await eraseAccount(context, userId);
    return { action: 'delete', subjectType: 'person' };
  });

/** The bar on an address that has no suspended account left to reinstate. */
export const findLeftoverBar = async (
  context: Context,
  typed: string,
): Promise<SignInBarRow | null> => {
  const { SignInBar, User } = context.db.models;
  const address = email.safeParse(typed).data;
  if (!address) {
    return null;
  }
  const holder = await User.findOne({ where: { email: address } });
  return holder?.suspendedAt
    ? null
    : SignInBar.findByPk(hashEmail(context, address));
};

export const liftBar = (
  context: Context,
  operator: Operator,
  address: string,
): Promise<Deed> =>
  onRecord(context, operator, async () => {
    await found(await findLeftoverBar(context, address), 'bar').destroy();
    return { action: 'remove', subjectType: 'bar' };
  });
