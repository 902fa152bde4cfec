import type {
  IdentityProvider,
  ProviderProof,
} from '@knotyard/contract/api/auth';
import { UniqueConstraintError } from 'sequelize';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { toAdd } from './attempts';
import { refuseIfBarred } from './bars';
import type { Client } from './client';
import { requireConfirmation } from './confirmation';
import {
  findProvider,
  proveIdentity,
  type ProviderAttempt,
  startProviderAttempt,
} from './providers';
import type { Caller } from './sessions';

interface ProviderLink extends IdentityProvider {
  isLinked: boolean;
}

/** Each provider that is set up, and whether the user can sign in by it. */
export const listProviderLinks = async (
  { db, settings }: Context,
  userId: string,
): Promise<ProviderLink[]> => {
  const identities = await db.models.Identity.findAll({ where: { userId } });
  return settings.IDENTITY_PROVIDERS.map(({ id, name, issuer }) => ({
    id,
    name,
    isLinked: identities.some(identity => identity.issuer === issuer),
  }));
};

export const startProviderLink = async (
  context: Context,
  caller: Caller,
  providerId: string,
  client: Client,
): Promise<ProviderAttempt> => {
  await requireConfirmation(context, caller);
  return startProviderAttempt(context, toAdd(caller), providerId, client);
};

export const linkProvider = async (
  context: Context,
  caller: Caller,
  proof: ProviderProof,
  client: Client,
): Promise<void> => {
  await requireConfirmation(context, caller);
  const identity = await proveIdentity(context, toAdd(caller), proof, client);
  await refuseIfBarred(context, identity);
  const { name } = findProvider(context, proof.provider);
  await context.db.models.Identity.create({
    ...identity,
    userId: caller.userId,
  }).catch(error => {
    throw error instanceof UniqueConstraintError
      ? new Refusal(
          'conflict',
          `${name} is already linked, to this Knotyard account or another. Unlink it there first.`,
        )
      : error;
  });
};

export const unlinkProvider = (
  context: Context,
  caller: Caller,
  providerId: string,
): Promise<void> =>
  context.db.transaction(async () => {
    const { Identity, User } = context.db.models;
    const { userId } = caller;
    await requireConfirmation(context, caller);
    // The lock stops two unlinkings from each counting on the other's provider.
    const user = await User.findByPk(userId, { lock: true });
    const { issuer } = findProvider(context, providerId);
    await Identity.destroy({ where: { userId, issuer } });
    const links = await listProviderLinks(context, userId);
    if (!user?.email && !links.some(({ isLinked }) => isLinked)) {
      throw new Refusal(
        'conflict',
        'This is your only way to sign in. First add an email address or another provider.',
      );
    }
  });
