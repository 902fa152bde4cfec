import type { CodeProof, ProviderProof } from '@knotyard/contract/api/auth';
import { subMinutes } from 'date-fns/subMinutes';
import { Op } from 'sequelize';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { toConfirm } from './attempts';
import type { Client } from './client';
import { proveCode, requestCode } from './codes';
import { readAccount } from './profile';
import {
  proveIdentity,
  type ProviderAttempt,
  startProviderAttempt,
} from './providers';
import type { Caller } from './sessions';

const CONFIRMED_MINUTES = 10;

export const isConfirmed = async (
  { db, clock }: Context,
  { sessionId }: Caller,
): Promise<boolean> =>
  (await db.models.Session.count({
    where: {
      id: sessionId,
      confirmedAt: { [Op.gt]: subMinutes(clock(), CONFIRMED_MINUTES) },
    },
  })) > 0;

/** Refuses unless this very session was lately proved by code or provider. */
export const requireConfirmation = async (
  context: Context,
  caller: Caller,
): Promise<void> => {
  if (!(await isConfirmed(context, caller))) {
    throw new Refusal('confirmation_needed', 'First confirm that it’s you.');
  }
};

const ownEmail = async (
  context: Context,
  { userId }: Caller,
): Promise<string> => {
  const { email } = await readAccount(context, userId);
  if (!email) {
    throw new Refusal(
      'invalid',
      'Your account has no email address. Confirm with your provider.',
    );
  }
  return email;
};

const markConfirmed = async (
  { db, clock }: Context,
  { sessionId }: Caller,
): Promise<void> => {
  await db.models.Session.update(
    { confirmedAt: clock() },
    { where: { id: sessionId } },
  );
};

export const requestConfirmationCode = async (
  context: Context,
  caller: Caller,
  client: Client,
): Promise<{ attempt: string }> => {
  const email = await ownEmail(context, caller);
  return requestCode(context, toConfirm(caller), { email }, client);
};

export const confirmByCode = async (
  context: Context,
  caller: Caller,
  proof: Omit<CodeProof, 'email'>,
): Promise<void> => {
  const email = await ownEmail(context, caller);
  await proveCode(context, toConfirm(caller), { ...proof, email });
  await markConfirmed(context, caller);
};

export const startProviderConfirmation = (
  context: Context,
  caller: Caller,
  providerId: string,
  client: Client,
): Promise<ProviderAttempt> =>
  startProviderAttempt(context, toConfirm(caller), providerId, client);

export const confirmByProvider = async (
  context: Context,
  caller: Caller,
  proof: ProviderProof,
  client: Client,
): Promise<void> => {
  const identity = await proveIdentity(
    context,
    toConfirm(caller),
    proof,
    client,
  );
  const isOwn = await context.db.models.Identity.count({
    where: { ...identity, userId: caller.userId },
  });
  if (!isOwn) {
    throw new Refusal(
      'provider_refused',
      'That sign-in isn’t linked to this Knotyard account.',
    );
  }
  await markConfirmed(context, caller);
};
