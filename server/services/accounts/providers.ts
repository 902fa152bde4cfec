import {
  type IdentityProvider,
  PROVIDER_RETURN_PATH,
  type ProviderProof,
  providerProof,
} from '@knotyard/contract/api/auth';
import { appLink } from '@knotyard/contract/website';
import type { IdentityProviderSettings } from '../../config/settings';
import type { Context } from '../context';
import { found, parseInput, Refusal } from '../refusal';
import { attemptKey, type Intent, whereOpen } from './attempts';
import type { Client } from './client';
import {
  authorizationAddress,
  type Identity,
  redeemAnswer,
  type Trip,
} from './openId';
import { keyedHash, newToken } from './tokens';

export interface ProviderAttempt {
  attempt: string;
  /** Where to send the browser. */
  url: string;
}

export const listProviders = ({ settings }: Context): IdentityProvider[] =>
  settings.IDENTITY_PROVIDERS.map(({ id, name }) => ({ id, name }));

export const findProvider = (
  { settings }: Context,
  providerId: string,
): IdentityProviderSettings =>
  found(
    settings.IDENTITY_PROVIDERS.find(({ id }) => id === providerId),
    'sign-in provider',
  );

// All of it follows from the attempt, which no redirect carries, so an
// intercepted answer can't be redeemed.
const tripOf = (
  context: Context,
  providerId: string,
  attempt: string,
  { kind }: Client,
): Trip => ({
  provider: findProvider(context, providerId),
  state: `${kind}.${keyedHash(context, 'state', attempt)}`,
  nonce: keyedHash(context, 'nonce', attempt),
  verifier: keyedHash(context, 'verifier', attempt),
});

export const startProviderAttempt = async (
  context: Context,
  intent: Intent,
  providerId: string,
  client: Client,
): Promise<ProviderAttempt> => {
  await context.rateLimiter.consume('signInsFromAddress', client.address);
  const attempt = newToken();
  const url = await authorizationAddress(
    context,
    tripOf(context, providerId, attempt, client),
    { forceLogin: intent.purpose !== 'signIn' },
  );
  await context.db.models.Attempt.create({
    keyHash: attemptKey(context, intent, providerId, attempt),
    createdAt: context.clock(),
  });
  return { attempt, url };
};

const ANSWER_FIELDS = ['code', 'state', 'iss', 'error'];

/** Where a provider's answer goes next: to whichever of ours began the trip. */
export const onwardAddress = (answer: Record<string, unknown>): string => {
  const query = new URLSearchParams();
  for (const name of ANSWER_FIELDS) {
    if (typeof answer[name] === 'string') {
      query.set(name, answer[name]);
    }
  }
  const path = `${PROVIDER_RETURN_PATH}?${query}`;
  return query.get('state')?.startsWith('app.') ? appLink(path) : path;
};

/** Spends an attempt, and gives the identity that the provider vouches for. */
export const proveIdentity = async (
  context: Context,
  intent: Intent,
  proof: ProviderProof,
  client: Client,
): Promise<Identity> => {
  const { attempt, provider, token } = parseInput(providerProof, proof);
  const [wasOpen] = await context.db.models.Attempt.update(
    { spent: true },
    {
      where: whereOpen(context, attemptKey(context, intent, provider, attempt)),
    },
  );
  if (!wasOpen) {
    throw new Refusal('expired', 'That sign-in has lapsed. Start again.');
  }
  return redeemAnswer(
    context,
    tripOf(context, provider, attempt, client),
    token,
  );
};
