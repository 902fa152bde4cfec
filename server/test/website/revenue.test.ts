import {
  ACCOUNT,
  playSource,
  subscribed,
  synced,
  verifyRevenue,
} from '../support/revenue';
import { serverForEachTest, START_OF_TEST } from '../support/server';
import { browseAs, browseConfirmedAs } from '../support/website';

const server = serverForEachTest();
const source = playSource(server);

const SOURCES_PATH = '/settings/revenue';

let browser, product, connectPath;
beforeEach(async () => {
  const ada = await server.member('Ada');
  browser = await browseConfirmedAs(server, ada);
  product = await server.product(ada, 'Tidepool');
  connectPath = `/products/${product.id}/revenue`;
});

const getProduct = () => server.visitor.getProduct({ id: product.id });

/** Links `ACCOUNT` at the source, and returns the path it redirects back to. */
const authorizeAtSource = async () => {
  const { html } = await browser.submit(connectPath, 'Connect Tillwright');
  const connectUrl = new URL(html.querySelector('main a').getAttribute('href'));
  const { body } = await source.send({
    type: 'account.linked',
    timestamp: START_OF_TEST,
    data: {
      account: ACCOUNT,
      linkToken: connectUrl.searchParams.get('linkToken'),
    },
  });
  return body.returnUrl.replace(server.url, '');
};

test('warns that revenue becomes public before the connect button', async () => {
  expect((await browser.get(connectPath)).text).toMatch(
    /Your revenue becomes public.*Connect Tillwright/,
  );
});

test('shows a new connection as pending until its first sync', async () => {
  const page = await browser.get(await authorizeAtSource());

  expect(page.path).toBe(`/products/${product.id}/edit#revenue`);
  expect(page.text).toContain('History arriving');
});

test('verifies revenue once the connected source has synced', async () => {
  await browser.get(await authorizeAtSource());

  await source.deliver(
    subscribed('sub-1', START_OF_TEST, 50_000),
    synced(START_OF_TEST),
  );

  expect((await browser.get(SOURCES_PATH)).text).toContain('Verified');
  expect((await getProduct()).verifiedMrr).toBe(50_000);
});

test('connects nothing when another user opens the return link', async () => {
  const otherBrowser = await browseAs(server, await server.member('Bo'));

  const { status } = await otherBrowser.get(await authorizeAtSource());

  expect(status).toBe(403);
  expect((await browser.get(SOURCES_PATH)).text).not.toContain(ACCOUNT);
});

test('explains an expired return link', async () => {
  const returnPath = await authorizeAtSource();
  server.clock.advance({ minutes: 16 });

  expect((await browser.get(returnPath)).text).toContain(
    'That link has expired. Connect again.',
  );
});

describe('a verified source', () => {
  beforeEach(() => verifyRevenue(server, product, { mrr: 500_000 }));

  test('shows when it last synced', async () => {
    server.clock.advance({ hours: 3 });
    expect((await browser.get(SOURCES_PATH)).text).toContain(
      'Last heard 3 hours ago',
    );
  });

  test('is marked as not counted after a week without a sync', async () => {
    server.clock.advance({ days: 8 });
    await server.runJobs();
    expect((await browser.get(SOURCES_PATH)).text).toContain(
      'Silent, not counted',
    );
  });

  test('can be disconnected', async () => {
    await browser.submit(SOURCES_PATH, 'Disconnect Tillwright');
    expect((await getProduct()).revenueVerified).toBe(false);
  });
});
