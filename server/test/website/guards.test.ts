import { websitePaths } from '@knotyard/contract/website';
import { siteMap } from '../../website/siteMap';
import { openThread } from '../support/community';
import { serverForEachTest } from '../support/server';
import { browseAs, openBrowser } from '../support/website';

const server = serverForEachTest();

/** The distinct ways in which the chosen routes answer. */
const answersOf = async ({ agent }, isChosen, body = {}) => {
  const answers = new Set();
  for (const { method, path } of siteMap.filter(isChosen)) {
    const address = path.replace(':id', '1');
    const { status, headers } = await (method === 'GET'
      ? agent.get(address)
      : agent.post(address).type('form').send(body));
    answers.add(`${method} ${headers.location?.split('?')[0] ?? status}`);
  }
  return [...answers].sort();
};

test('has a page for each path that the app hands off to', () => {
  const pages = siteMap
    .filter(({ method }) => method === 'GET')
    .map(({ path }) => path);
  const wanted = Object.values(websitePaths).map(path =>
    typeof path === 'string' ? path : path(':id').split('?')[0],
  );
  expect(wanted.filter(path => !pages.includes(path))).toEqual([]);
});

test('turns a visitor away from all that isn’t public', async () => {
  expect(
    await answersOf(openBrowser(server), ({ access }) => access !== 'public'),
  ).toEqual(['GET /signin', 'POST 401']);
});

test('doesn’t take a hand-off for a confirmation', async () => {
  const browser = await browseAs(server, await server.member('Ada'));
  expect(
    await answersOf(browser, ({ access }) => access === 'confirmed'),
  ).toEqual(['GET /confirm', 'POST /confirm']);
});

test('refuses a form without its own browser’s CSRF token', async () => {
  const browser = await browseAs(server, await server.member('Ada'));
  const other = await browseAs(server, await server.member('Bo'));
  const { _csrf } = (await other.get('/me')).formWith('Sign out').values;
  const isGuarded = ({ method, access, skipsCsrf }) =>
    method === 'POST' && /public|member/.test(access) && !skipsCsrf;

  expect(await answersOf(browser, isGuarded)).toEqual(['POST 403']);
  expect(await answersOf(browser, isGuarded, { _csrf })).toEqual(['POST 403']);
});

test('allows no script, and serves its own styles and typeface', async () => {
  const { agent, get } = openBrowser(server);
  const { headers, html } = await get('/');
  expect(headers['content-security-policy']).toBe(
    "default-src 'none';style-src 'self';font-src 'self';img-src 'self';form-action 'self';base-uri 'none';frame-ancestors 'none'",
  );
  expect(headers['set-cookie']).toBeUndefined();

  const styles = await agent.get(
    html.querySelector('[rel=stylesheet]').getAttribute('href'),
  );
  const [, font] = styles.text.match(/url\(\.(.*?\.woff2)\)/);
  expect((await agent.get(`/assets${font}`)).type).toBe('font/woff2');
});

test.each([
  '/nowhere',
  '/products/abc',
  '/products/99999999999999999999',
  '/threads/7',
])('answers %s with a page that says who is signed in', async path => {
  const browser = await browseAs(server, await server.member('Ada'));
  expect(await browser.get(path)).toMatchObject({
    status: 404,
    title: 'Nothing here',
    signedInAs: 'Ada',
  });
});

test('makes one record of a form sent many times, and another of a new form', async () => {
  const browser = await browseAs(server, await server.member('Ada'));
  const form = await browser.get('/threads/new');
  const send = () => form.submit('Start thread', { title: 'Hello' });

  const pages = [
    ...(await Promise.all([send(), send(), send()])),
    await send(),
  ];

  const { items } = await server.visitor.listThreads({});
  expect(items).toHaveLength(1);
  expect(pages.map(({ path }) => path)).toEqual(
    Array(4).fill(`/threads/${items[0].id}`),
  );

  await browser.submit('/threads/new', 'Start thread', { title: 'Hello' });
  expect((await server.visitor.listThreads({})).items).toHaveLength(2);
});

test('shows a notice once', async () => {
  const browser = await browseAs(server, await server.member('Ada'));
  const saved = await browser.submit('/settings/profile', 'Save profile');
  expect(saved.notice).toBe('Profile saved.');
  expect((await browser.get(saved.path)).notice).toBeUndefined();
});

test('hands back what was written when the sign-in ended meanwhile', async () => {
  const ada = await server.member('Ada');
  const thread = await openThread(server, ada);
  const page = await (await browseAs(server, ada)).get(`/threads/${thread.id}`);
  await ada.api.signOut({});

  const refused = await page.submit('Post reply', { body: 'An hour’s work' });

  expect(refused.status).toBe(401);
  expect(refused.text).toContain('An hour’s work');
});

test('takes the longest article, and refuses a larger form', async () => {
  const browser = await browseAs(server, await server.member('Ada'));
  const publish = body =>
    browser.submit('/articles/new', 'Publish', { title: 'Long', body });
  expect((await publish('🪢'.repeat(50_000))).notice).toBe(
    'Article published.',
  );
  expect((await publish('🪢'.repeat(60_000))).status).toBe(413);
});
