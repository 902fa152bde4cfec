import { sign } from 'node:crypto';
import { SIGN_IN } from '../services/accounts/attempts';
import { barCredentials } from '../services/accounts/bars';
import { startProviderAttempt } from '../services/accounts/providers';
import { signIn } from '../services/accounts/signIn';
import {
  askProvider,
  BROWSER,
  finishTrip,
  providersForEachTest,
  signInWith,
  visitProvider,
} from './support/accounts';
import { serverForEachTest } from './support/server';

const providers = providersForEachTest();
const server = serverForEachTest(providers.environment);

const REFUSED = { status: 400, code: 'provider_refused' };

const signInAs = (username, provider = 'gangway') =>
  signInWith(server, askProvider(server, provider, username));

/** Has Gangway sign ID tokens with these claims changed. */
const alterClaims = async changes => {
  const { provider, signingKey } = await providers.running.gangway.load();
  provider.on('grant.success', ({ body }) => {
    const [header, payload] = body.id_token.split('.');
    const claims = {
      ...JSON.parse(Buffer.from(payload, 'base64url')),
      ...changes,
    };
    const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
    const signature = sign('sha256', Buffer.from(content), signingKey);
    body.id_token = `${content}.${signature.toString('base64url')}`;
  });
};

it('lists the providers that are set up, without their secrets', async () => {
  expect((await server.visitor.listProviders()).items).toEqual([
    { id: 'gangway', name: 'Gangway' },
    { id: 'porthole', name: 'Porthole' },
  ]);
  await expect(
    server.visitor.startProviderSignIn({ provider: 'other' }),
  ).rejects.toMatchObject({ status: 404 });
});

describe.each([
  ['query', 'gangway', 'GET'],
  ['form_post', 'porthole', 'POST'],
])('an answer by %s', (_, provider, method) => {
  it('is sent on to the app, and signs in there', async () => {
    const { attempt, url } = await server.visitor.startProviderSignIn({
      provider,
    });

    const back = await visitProvider(url, { username: 'ada' });
    const [address, token] = back.link.split('?');

    expect([back.method, address]).toEqual([
      method,
      'app.knotyard://signin/return',
    ]);
    expect(url + back.link).not.toContain(attempt);
    expect(
      await server.visitor.signIn({ attempt, provider, token }),
    ).toMatchObject({
      user: { email: null, profileChosen: false },
    });
  });

  it('is sent on to the website, when that asked', async () => {
    const { attempt, url } = await startProviderAttempt(
      server.context,
      SIGN_IN,
      provider,
      BROWSER,
    );

    const { link } = await visitProvider(url, { username: 'ada' });
    const [address, token] = link.split('?');
    const { user } = await signIn(
      server.context,
      { attempt, provider, token },
      BROWSER,
    );

    expect(address).toBe('/signin/return');
    expect(user.id).toBe((await signInAs('ada', provider)).user.id);
  });
});

it('tells people apart by issuer and subject', async () => {
  const people = [
    await signInAs('ada'),
    await signInAs('bo'),
    await signInAs('ada', 'porthole'),
  ];

  expect(new Set(people.map(({ user }) => user.id)).size).toBe(3);
});

it('neither stores nor matches the address that a provider claims', async () => {
  const ada = await server.member('Ada');
  await alterClaims({ email: ada.email, email_verified: true });

  const { user } = await signInAs('ada');

  expect(user.id).not.toBe(ada.id);
  expect(user.email).toBeNull();
});

it.each([
  ['issuer', { iss: 'https://elsewhere.example' }],
  ['audience', { aud: 'another-app' }],
  ['nonce', { nonce: 'another' }],
  ['expiry', { exp: 1 }],
])('refuses an ID token with the wrong %s', async (_, changes) => {
  await alterClaims(changes);

  await expect(signInAs('ada')).rejects.toMatchObject(REFUSED);
  expect(await server.sql('select from users')).toEqual([]);
});

it('signs nobody in after a cancel', async () => {
  const started = await server.visitor.startProviderSignIn({
    provider: 'gangway',
  });

  const proof = await finishTrip(started, 'gangway', { cancel: 'yes' });

  expect(proof.token).toContain('error=access_denied');
  await expect(server.visitor.signIn(proof)).rejects.toMatchObject(REFUSED);
});

it('refuses a replayed answer', async () => {
  const proof = await askProvider(server, 'gangway', 'ada');
  await server.visitor.signIn(proof);

  await expect(server.visitor.signIn(proof)).rejects.toMatchObject({
    status: 400,
    code: 'expired',
  });
});

it('refuses an answer under another attempt, even with that attempt’s state', async () => {
  const proof = await askProvider(server, 'gangway', 'ada');
  const { attempt, url } = await server.visitor.startProviderSignIn({
    provider: 'gangway',
  });
  const answer = new URLSearchParams(proof.token);
  answer.set('state', new URL(url).searchParams.get('state'));

  await expect(
    server.visitor.signIn({ ...proof, attempt, token: String(answer) }),
  ).rejects.toMatchObject(REFUSED);
});

it('refuses an answer with the wrong state', async () => {
  const proof = await askProvider(server, 'gangway', 'ada');
  const token = proof.token.replace('state=app.', 'state=app.x');

  await expect(
    server.visitor.signIn({ ...proof, token }),
  ).rejects.toMatchObject(REFUSED);
});

it('refuses an answer after ten minutes', async () => {
  const proof = await askProvider(server, 'gangway', 'ada');
  server.clock.advance({ minutes: 10 });

  await expect(server.visitor.signIn(proof)).rejects.toMatchObject({
    code: 'expired',
  });
});

it('says so when a provider is down, before or after the trip', async () => {
  const proof = await askProvider(server, 'gangway', 'ada');
  await providers.running.gangway.close();
  const down = {
    status: 502,
    error: expect.stringContaining('Gangway isn’t answering'),
  };

  await expect(server.visitor.signIn(proof)).rejects.toMatchObject(down);
  await expect(signInAs('ada')).rejects.toMatchObject(down);
  expect(await signInAs('ada', 'porthole')).toHaveProperty('token');
});

it('keeps a barred identity out after its account is deleted', async () => {
  const user = await server.context.db.models.User.findByPk(
    (await signInAs('ada')).user.id,
  );
  await barCredentials(server.context, user);
  await user.destroy();

  await expect(signInAs('ada')).rejects.toMatchObject({
    status: 403,
    code: 'suspended',
  });
});
