import { siteMap } from '../../website/siteMap';
import { OPERATOR, operatorServerForEachTest } from '../support/operator';
import { browseAs, browseConfirmedAs, passCodeStep } from '../support/website';

const UNCLAIMED_EMAIL = 'second@example.com';

const server = operatorServerForEachTest({
  OPERATOR_EMAILS: `${OPERATOR.email}, ${UNCLAIMED_EMAIL.toUpperCase()}`,
});

const operatorRoutes = siteMap.filter(({ path }) =>
  path.startsWith('/operator'),
);

it('rejects a member on every operator route', async () => {
  const browser = await browseAs(server, await server.member('Ada'));
  const { _csrf } = (await browser.get('/me')).formWith('Sign out').values;

  const statuses = new Set();
  for (const { method, path } of operatorRoutes) {
    const url = path.replace(':id', server.operator.id);
    const response = await (method === 'GET'
      ? browser.get(url)
      : browser.post(url, { _csrf }));
    statuses.add(`${method} ${response.status}`);
  }

  expect([...statuses].sort()).toEqual(['GET 403', 'POST 403']);
});

it('links to the operator pages only in an operator’s account menu', async () => {
  const hasLink = async browser =>
    (await browser.get('/me')).body.includes('href="/operator"');
  const memberBrowser = await browseAs(server, await server.member('Ada'));

  expect(await hasLink(server.operatorBrowser)).toBe(true);
  expect(await hasLink(memberBrowser)).toBe(false);
});

describe('changing to an address in OPERATOR_EMAILS', () => {
  let browser, emailPage;
  beforeEach(async () => {
    browser = await browseConfirmedAs(server, await server.member('Ada'));
    emailPage = await browser.get('/settings/email');
  });

  it('grants nothing before the code is entered', async () => {
    await emailPage.submit('Email me a code', { email: UNCLAIMED_EMAIL });

    expect((await browser.get('/operator')).status).toBe(403);
  });

  it('grants access once the code is entered', async () => {
    await passCodeStep(server, emailPage, { email: UNCLAIMED_EMAIL });

    expect((await browser.get('/operator')).status).toBe(200);
  });
});

it('revokes access when an operator changes to an unlisted address', async () => {
  const { operatorBrowser } = server;
  await passCodeStep(server, await operatorBrowser.get('/settings/email'), {
    email: 'former@example.com',
  });

  expect((await operatorBrowser.get('/operator')).status).toBe(403);
});
