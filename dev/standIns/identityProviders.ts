import { generateKeyPairSync, type KeyObject, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import type { IdentityProviderSettings } from '@knotyard/server/config/settings';
import { PROVIDER_CALLBACK_ROOT } from '@knotyard/server/services/accounts/openId';
import express, { type Express } from 'express';
import type { InteractionResults, Provider } from 'oidc-provider';
import { listen, stopListening } from '../listen';
import { renderLoginPage } from './identityProvidersPage';
import { createMemoryAdapter } from './identityProviderStore';

// Real providers answer in either of these two ways.
const ISSUERS = [
  { id: 'gangway', name: 'Gangway', responseMode: 'query' },
  { id: 'porthole', name: 'Porthole', responseMode: 'form_post' },
];

const LIFETIME_SECONDS = 600;

interface Issuer {
  provider: Provider;
  signingKey: KeyObject;
}

interface LocalIdentityProvider {
  settings: IdentityProviderSettings;
  /** The issuer itself, made when first needed since most runs never ask. */
  load(): Promise<Issuer>;
  close(): Promise<void>;
}

const createIssuer = async (
  { id, issuer, clientId, clientSecret }: IdentityProviderSettings,
  responseMode: string,
  serverUrl: string,
): Promise<Issuer> => {
  const oidc = await import('oidc-provider');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new oidc.Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [`${serverUrl}${PROVIDER_CALLBACK_ROOT}/${id}`],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    // The login cookie never comes back, so each visit can be someone else.
    cookies: { long: { path: '/nowhere' } },
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    // The library's own pages load a font from another host.
    features: { devInteractions: { enabled: false } },
    renderError: (page, fault) => {
      page.body = fault;
    },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
  });
  provider.use(async (exchange, next) => {
    await next();
    if (exchange.oidc?.route === 'discovery') {
      exchange.body.response_modes_supported = [responseMode];
    }
  });
  return { provider, signingKey: privateKey };
};

const admit = async (
  provider: Provider,
  clientId: string,
  accountId: string,
): Promise<InteractionResults> => {
  const grant = new provider.Grant({ accountId, clientId });
  grant.addOIDCScope('openid');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
};

const createSite = (
  { name, clientId }: IdentityProviderSettings,
  load: () => Promise<Issuer>,
): Express =>
  express()
    .get('/interaction/:uid', (_, response) =>
      response.send(renderLoginPage(name)),
    )
    .post(
      '/interaction/:uid',
      express.urlencoded(),
      async (request, response) => {
        const { provider } = await load();
        const outcome = request.body.cancel
          ? { error: 'access_denied' }
          : await admit(provider, clientId, request.body.username);
        await provider.interactionFinished(request, response, outcome);
      },
    )
    .use(async (request, response) =>
      (await load()).provider.callback()(request, response),
    );

/** Two OpenID Connect issuers, on free ports or else from `firstPort` on. */
export const startIdentityProviders = (
  serverUrl: string,
  firstPort?: number,
): Promise<LocalIdentityProvider[]> =>
  Promise.all(
    ISSUERS.map(async ({ responseMode, ...names }, index) => {
      const server = createServer();
      const settings = {
        ...names,
        issuer: `http://${await listen(server, firstPort && firstPort + index)}`,
        clientId: 'knotyard',
        clientSecret: randomUUID(),
      };
      let issuer: Promise<Issuer> | undefined;
      const load = (): Promise<Issuer> =>
        (issuer ??= createIssuer(settings, responseMode, serverUrl));
      server.on('request', createSite(settings, load));
      return { settings, load, close: () => stopListening(server) };
    }),
  );
