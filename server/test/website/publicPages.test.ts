import { openThread, writeArticle } from '../support/community';
import { verifyRevenue } from '../support/revenue';
import { serverForEachTest } from '../support/server';
import { createPng, openBrowser } from '../support/website';

const server = serverForEachTest();

let bo, browser;
beforeEach(async () => {
  bo = await server.member('Bo Strand');
  browser = openBrowser(server);
});

const getOpenGraphTag = ({ html }, name) =>
  html.querySelector(`[property="og:${name}"]`).getAttribute('content');

const createVerifiedProduct = async (name, mrr) =>
  verifyRevenue(server, await server.product(bo, name), { mrr });

describe('the front page', () => {
  test('invites a first launch on an empty database', async () => {
    const { text } = await browser.get('/');
    expect(text).toContain('Nothing has launched yet today');
    expect(text).not.toContain('Top revenue');
  });

  test('lists today’s launches, and no scheduled one', async () => {
    await server.launch(await createVerifiedProduct('Postloom', 1_240_000));
    await server.launch(await server.product(bo, 'Secret'), '2026-03-15');
    const { text, body } = await browser.get('/');
    expect(text).toMatch(
      /1 launch today.*Postloom\$12\.4K verified MRR.*Top revenue/,
    );
    expect(body).not.toContain('Secret');
  });

  test('features the highest-ranked launch with verified revenue', async () => {
    await server.launch(await server.product(bo, 'Unverified'));
    await server.launch(await createVerifiedProduct('Postloom', 1_240_000));
    const { html } = await browser.get('/');
    expect(html.querySelector('.feature').text).toMatch(
      /Postloom#2 today.*\$12,400/,
    );
  });

  test('ranks products by verified revenue', async () => {
    await createVerifiedProduct('Tidepool', 310_000);
    await createVerifiedProduct('Postloom', 1_240_000);
    expect((await browser.get('/')).text).toMatch(
      /Top revenue.*Postloom.*Tidepool/,
    );
  });
});

describe('a product page', () => {
  test('shows the rank of a live launch', async () => {
    const product = await server.product(bo, 'Postloom');
    await server.launch(product);
    const { text } = await browser.get(`/products/${product.id}`);
    expect(text).toContain('#1 on today’s board');
  });

  test.each([
    [
      [100, 500],
      ['$20', '$10', '$0'],
    ],
    [
      [50_000, 200_000],
      ['$2K', '$1K', '$0'],
    ],
    [
      [1_240_000, 60_000],
      ['$16K', '$8K', '$0'],
    ],
  ])('charts the MRR history %j against %j', async (mrr, expected) => {
    const { id } = await createVerifiedProduct('Postloom', mrr);
    const { html } = await browser.get(`/products/${id}`);
    const labels = html.querySelectorAll('.y-axis span');
    expect(labels.map(({ text }) => text)).toEqual(expected);
  });

  test('uses a whole emoji as the initial', async () => {
    const { id } = await server.product(bo, '🇵🇹 Azulejo');
    const { html } = await browser.get(`/products/${id}`);
    expect(html.querySelector('.heading .picture').text).toBe('🇵🇹');
  });
});

describe('link previews', () => {
  const TITLE = '"Post" <loom>';
  const createFounder = () =>
    bo.api.updateProfile({ displayName: TITLE, handle: 'bo-strand' });

  test.each([
    ['products', () => server.product(bo, TITLE)],
    ['threads', () => openThread(server, bo, { title: TITLE })],
    ['articles', () => writeArticle(server, bo, { title: TITLE })],
    ['founders', createFounder],
  ])('/%s/:id has Open Graph tags and an app link', async (kind, create) => {
    const path = `/${kind}/${(await create()).id}`;

    const page = await browser.get(path);

    expect(getOpenGraphTag(page, 'title')).toBe(TITLE);
    expect(getOpenGraphTag(page, 'url')).toBe(server.url + path);
    expect(getOpenGraphTag(page, 'description')).not.toBe('');
    expect(page.body).toContain(`href="app.knotyard:/${path}"`);
    expect(page.body).not.toContain(bo.email);
  });

  test.each([
    ['the logo', createPng, 'image/webp'],
    ['Knotyard’s icon without a logo', () => null, 'image/png'],
  ])('the image is %s', async (_, createLogo, expectedType) => {
    const { id } = await server.product(bo, 'Postloom', {
      logo: await createLogo(),
    });
    const imageUrl = getOpenGraphTag(
      await browser.get(`/products/${id}`),
      'image',
    );

    const { type } = await browser.agent.get(new URL(imageUrl).pathname);

    expect(type).toBe(expectedType);
  });
});

test('a product with no details says what will show', async () => {
  const { id } = await server.product(bo, 'Tern');

  expect((await browser.get(`/products/${id}`)).text).toContain(
    'No details yet',
  );
});

test.each([
  ['.NET', 'N'],
  ['???', '?'],
  ['👩🏽‍💻 Devs', '👩🏽‍💻'],
])('the logo placeholder for %s is %s', async (name, expectedInitial) => {
  const { id } = await server.product(bo, name);

  const { html } = await browser.get(`/products/${id}`);

  expect(html.querySelector('.heading .picture').text).toBe(expectedInitial);
});
