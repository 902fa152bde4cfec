import {
  mailedCode,
  providersForEachTest,
  visitProvider,
} from '../support/accounts';
import { serverForEachTest } from '../support/server';
import {
  browseAs,
  browseConfirmedAs,
  handoffPath,
  openBrowser,
  passCodeStep,
} from '../support/website';

const server = serverForEachTest(providersForEachTest().environment);

const SECURITY = '/settings/security';

const takeTrip = async (browser, path, button, form) => {
  const { html } = await browser.submit(path, button);
  const { link } = await visitProvider(
    html.querySelector('main a').getAttribute('href'),
    form,
  );
  return browser.get(link);
};

test('takes a newcomer through a code and a name to where they were going', async () => {
  const signIn = await openBrowser(server).get('/products/new');
  const asked = await signIn.submit('Email me a code', {
    email: ' Ada@Example.com ',
  });
  const refused = await asked.submit('Continue', { code: '12' });
  expect(refused.faults).toEqual({ code: 'Enter the six-digit code.' });

  const again = await refused.submit('Send again');
  const welcome = await again.submit('Continue', {
    code: mailedCode(server, 'ada@example.com'),
  });

  expect(
    await welcome.submit('Continue', { displayName: 'Ada', handle: '@Ada' }),
  ).toMatchObject({ path: '/products/new', signedInAs: 'Ada' });
});

test('mails one code for a double submit', async () => {
  const signInPage = await openBrowser(server).get('/signin');
  const requestCode = () =>
    signInPage.submit('Email me a code', { email: 'ada@example.com' });

  await Promise.all([requestCode(), requestCode()]);

  expect(server.mail.sent).toHaveLength(1);
});

test('stores nothing readable about a submitted form', async () => {
  await openBrowser(server).submit('/signin', 'Email me a code', {
    email: 'ada@example.com',
  });

  const [{ outcome }] = await server.sql('select outcome from submissions');

  expect(outcome.includes('ada@example.com')).toBe(false);
});

test('signs in both requests of a double-submitted code', async () => {
  const { email } = await server.member('Ada');
  const codePage = await openBrowser(server).submit(
    '/signin',
    'Email me a code',
    { email },
  );
  const submitCode = () =>
    codePage.submit('Continue', { code: mailedCode(server) });

  const pages = await Promise.all([submitCode(), submitCode()]);

  expect(pages.map(({ signedInAs }) => signedInAs)).toEqual(['Ada', 'Ada']);
});

test('keeps the destination when a used code is submitted again', async () => {
  const { email } = await server.member('Ada');
  const codePage = await openBrowser(server).submit(
    '/products/new',
    'Email me a code',
    { email },
  );
  const fields = { code: mailedCode(server) };
  await codePage.submit('Continue', fields);

  const { path } = await codePage.submit('Continue', fields);

  expect(path).toBe('/products/new');
});

test.each([
  'https://elsewhere.example',
  '//elsewhere.example',
  '/\\elsewhere.example',
])('never leads on to %s', async next => {
  const { email } = await server.member('Ada');
  const browser = openBrowser(server);
  const asked = await browser.submit('/signin', 'Email me a code', {
    email,
    next,
  });
  const { action, values } = asked.formWith('Continue');
  const { headers } = await browser.agent
    .post(action)
    .type('form')
    .send({ ...values, code: mailedCode(server) });
  expect(headers.location).toBe('/');
});

test('signs in by a provider, which can’t be unlinked while it’s the only way', async () => {
  const browser = openBrowser(server);
  const arrived = await takeTrip(browser, '/signin', 'Continue with Porthole', {
    username: 'ada',
  });
  expect(arrived.title).toBe('Welcome aboard');
  expect((await browser.submit(SECURITY, 'Unlink Porthole')).alert).toMatch(
    /only way to sign in/,
  );
});

test('opens a hand-off once, at its fragment, with a cookie that no script can read', async () => {
  const path = await handoffPath(
    server,
    await server.member('Ada'),
    '/products/1/edit#logo',
  );
  const { headers } = await openBrowser(server).agent.get(path);

  expect(headers.location).toBe('/products/1/edit#logo');
  expect(headers['set-cookie']).toEqual([
    expect.stringMatching(/^knotyard-session=.*; HttpOnly; SameSite=Lax$/),
  ]);
  expect(await openBrowser(server).get(path)).toMatchObject({
    status: 400,
    signedInAs: undefined,
  });
});

test('offers the sign-in page for an expired hand-off', async () => {
  const path = await handoffPath(server, await server.member('Ada'));
  server.clock.advance({ minutes: 2 });

  const { html } = await openBrowser(server).get(path);

  expect(html.querySelector('main a').getAttribute('href')).toBe('/signin');
});

test('asks before a hand-off replaces someone else', async () => {
  const browser = await browseAs(server, await server.member('Ada'));
  const asked = await browser.get(
    await handoffPath(server, await server.member('Bo'), SECURITY),
  );
  expect(asked).toMatchObject({ title: 'Switch account?', signedInAs: 'Ada' });
  expect(await asked.submit('Switch to @bo')).toMatchObject({
    path: SECURITY,
    signedInAs: 'Bo',
  });
});

test('signs out of the website and leaves the app signed in', async () => {
  const ada = await server.member('Ada');
  const left = await (await browseAs(server, ada)).submit('/me', 'Sign out');
  expect(left.signedInAs).toBeUndefined();
  expect(await server.sql('select device from sessions')).toEqual([
    { device: 'Test' },
  ]);
});

test('changes the address after a code to the old one and a code to the new', async () => {
  const ada = await server.member('Ada');
  const confirm = await (await browseAs(server, ada)).get('/settings/email');
  const change = await passCodeStep(server, confirm);
  const changed = await passCodeStep(server, change, {
    email: 'new@example.com',
  });

  expect(server.mail.sent.slice(0, 2).map(({ to }) => to)).toEqual([
    ada.email,
    'new@example.com',
  ]);
  expect(changed.path).toBe(SECURITY);
  expect((await ada.api.getMe({})).email).toBe('new@example.com');
});

test('links a provider, which later confirms its own unlinking', async () => {
  const browser = await browseConfirmedAs(server, await server.member('Ada'));
  await takeTrip(browser, SECURITY, 'Link Gangway', { username: 'ada' });
  server.clock.advance({ minutes: 11 });

  const confirm = await browser.submit(SECURITY, 'Unlink Gangway');
  expect(confirm.title).toBe('Confirm it’s you');
  const back = await takeTrip(browser, confirm.path, 'Continue with Gangway', {
    username: 'ada',
  });

  expect((await back.submit('Unlink Gangway')).notice).toBe('Unlinked.');
  expect(await server.sql('select from identities')).toEqual([]);
});

test.each([
  ['Sign out Test', 'Ada'],
  ['Sign out of all devices', undefined],
])('ends the app’s sign-in with “%s”', async (button, stillHere) => {
  const ada = await server.member('Ada');
  const browser = await browseConfirmedAs(server, ada);
  expect((await browser.submit(SECURITY, button)).signedInAs).toBe(stillHere);
  await expect(ada.api.getMe({})).rejects.toMatchObject({ status: 401 });
});
