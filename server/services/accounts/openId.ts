import * as openId from 'openid-client';
import {
  type IdentityProviderSettings,
  isLoopback,
} from '../../config/settings';
import type { Context } from '../context';
import { Refusal } from '../refusal';

export const PROVIDER_CALLBACK_ROOT = '/auth/callback';

const TIMEOUT_SECONDS = 5;

export interface Identity {
  issuer: string;
  subject: string;
}

/** One trip to a provider and back. */
export interface Trip {
  provider: IdentityProviderSettings;
  state: string;
  nonce: string;
  verifier: string;
}

const redirectAddress = ({ settings }: Context, { provider }: Trip): string =>
  `${settings.PUBLIC_URL}${PROVIDER_CALLBACK_ROOT}/${provider.id}`;

// An issuer that lists no methods takes only Basic.
const sendSecret =
  (secret: string): openId.ClientAuth =>
  (issuer, ...request) =>
    (issuer.token_endpoint_auth_methods_supported?.includes(
      'client_secret_post',
    )
      ? openId.ClientSecretPost(secret)
      : openId.ClientSecretBasic(secret))(issuer, ...request);

const unreachable = (
  { logger }: Context,
  { provider }: Trip,
  err: unknown,
): Refusal => {
  logger.warn({ err }, `Identity provider ${provider.id} can’t be reached`);
  return new Refusal(
    'provider_unreachable',
    `${provider.name} isn’t answering. Try again, or sign in another way.`,
  );
};

// Not cached, so that nobody is sent off to a provider that is down.
const discover = (
  context: Context,
  trip: Trip,
): Promise<openId.Configuration> => {
  const { clientId, clientSecret } = trip.provider;
  const issuer = new URL(trip.provider.issuer);
  return openId
    .discovery(issuer, clientId, undefined, sendSecret(clientSecret), {
      timeout: TIMEOUT_SECONDS,
      execute: isLoopback(issuer) ? [openId.allowInsecureRequests] : [],
    })
    .catch(err => {
      throw unreachable(context, trip, err);
    });
};

export const authorizationAddress = async (
  context: Context,
  trip: Trip,
  { forceLogin }: { forceLogin: boolean },
): Promise<string> => {
  const issuer = await discover(context, trip);
  const modes = issuer.serverMetadata().response_modes_supported ?? ['query'];
  return openId.buildAuthorizationUrl(issuer, {
    // No name or address: people choose the one, and we confirm the other.
    scope: 'openid',
    redirect_uri: redirectAddress(context, trip),
    state: trip.state,
    nonce: trip.nonce,
    code_challenge: await openId.calculatePKCECodeChallenge(trip.verifier),
    code_challenge_method: 'S256',
    ...(!modes.includes('query') && { response_mode: 'form_post' }),
    ...(forceLogin && { prompt: 'login' }),
  }).href;
};

// `fetch` rejects with a TypeError when there is no connection.
const isOutage = (error: unknown): boolean =>
  error instanceof openId.ClientError
    ? /^OAUTH_(TIMEOUT|RESPONSE_IS_NOT)/.test(error.code ?? '')
    : (error as Error).name === 'TypeError';

/** `answer` is the query string that the provider sent the browser back with. */
export const redeemAnswer = async (
  context: Context,
  trip: Trip,
  answer: string,
): Promise<Identity> => {
  const issuer = await discover(context, trip);
  const returnedTo = new URL(redirectAddress(context, trip));
  returnedTo.search = answer;
  try {
    const tokens = await openId.authorizationCodeGrant(issuer, returnedTo, {
      expectedState: trip.state,
      expectedNonce: trip.nonce,
      pkceCodeVerifier: trip.verifier,
      idTokenExpected: true,
    });
    const { sub } = tokens.claims() as openId.IDToken;
    return { issuer: trip.provider.issuer, subject: sub };
  } catch (err) {
    if (isOutage(err)) {
      throw unreachable(context, trip, err);
    }
    const { id, name } = trip.provider;
    context.logger.warn({ err }, `No identity came of an answer from ${id}`);
    throw new Refusal(
      'provider_refused',
      `${name} didn’t sign you in. Try again.`,
    );
  }
};
