import type { CodeProof, ProviderProof } from '@knotyard/contract/api/auth';
import type { User } from '@knotyard/contract/api/people';
import { UniqueConstraintError } from 'sequelize';
import type { UserRow } from '../../db/models/user';
import type { Context } from '../context';
import { SIGN_IN } from './attempts';
import { type Credential, refuseIfBarred, suspended } from './bars';
import { type Client, nameDevice } from './client';
import { proveCode } from './codes';
import type { Identity } from './openId';
import { readAccount } from './profile';
import { proveIdentity } from './providers';
import { startSession } from './sessions';
import { createUser, findOrCreateUser } from './users';

interface SignedIn {
  token: string;
  user: User;
}

const findOrCreateByIdentity = (
  context: Context,
  identity: Identity,
): Promise<UserRow> =>
  context.db.transaction(async () => {
    const { models } = context.db;
    const known = await models.Identity.findOne({ where: { ...identity } });
    if (known) {
      return models.User.findByPk(known.userId, { rejectOnEmpty: true });
    }
    const user = await createUser(context, null);
    await models.Identity.create({ ...identity, userId: user.id });
    return user;
  });

const holderOf = (
  context: Context,
  credential: Credential,
): Promise<UserRow> => {
  const findOrCreate = (): Promise<UserRow> =>
    typeof credential === 'string'
      ? findOrCreateUser(context, credential)
      : findOrCreateByIdentity(context, credential);
  // Of two first sign-ins at once, the slower finds what the quicker made.
  return findOrCreate().catch(error =>
    error instanceof UniqueConstraintError
      ? findOrCreate()
      : Promise.reject(error),
  );
};

/** Starts a session, and an account too for someone new. */
export const signIn = async (
  context: Context,
  proof: CodeProof | ProviderProof,
  client: Client,
): Promise<SignedIn> => {
  await context.rateLimiter.consume('signInsFromAddress', client.address);
  const credential =
    'provider' in proof
      ? await proveIdentity(context, SIGN_IN, proof, client)
      : await proveCode(context, SIGN_IN, proof);
  await refuseIfBarred(context, credential);
  const { id: userId, suspendedAt } = await holderOf(context, credential);
  if (suspendedAt) {
    throw suspended();
  }
  return {
    token: await startSession(context, { userId, device: nameDevice(client) }),
    user: await readAccount(context, userId),
  };
};
