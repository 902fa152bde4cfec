import { MAX_TIERS } from '../../services/listings/listings';
import { MAX_STACK_ENTRIES } from '../../services/listings/stack';
import { MAX_PICTURE_BYTES } from '../../services/pictures';
import { RATE_LIMITS } from '../../services/rateLimits';
import { serverForEachTest } from '../support/server';
import { browseAs, createPng } from '../support/website';

const server = serverForEachTest();

let ada, browser, product, editPath;
beforeEach(async () => {
  ada = await server.member('Ada');
  browser = await browseAs(server, ada);
  product = await server.product(ada, 'Tidepool');
  editPath = `/products/${product.id}/edit`;
});

const shown = () => server.visitor.getProduct({ id: product.id });
const list = typed =>
  browser.submit('/products/new', 'List it', {
    name: 'Postloom',
    websiteUrl: 'postloom.example',
    ...typed,
  });

test('lists a product as people type it', async () => {
  const page = await list({ name: '  Post  loom ', logo: await createPng() });
  const [listing] = (await ada.api.listMyListings({})).items;
  expect(listing).toMatchObject({
    name: 'Post loom',
    websiteUrl: 'https://postloom.example/',
    logoUrl: expect.stringMatching(/\.webp$/),
  });
  expect(page.path).toBe(`/products/${listing.id}/edit`);
});

test('keeps what was typed, with the fault beside its field', async () => {
  const typed = { websiteUrl: 'no address', tagline: '"Quoted" <b>' };
  const page = await list({ ...typed, logo: await createPng() });
  expect(page.status).toBe(400);
  expect(page.faults).toEqual({
    websiteUrl: 'Enter a web address, such as example.com.',
  });
  expect(page.formWith('List it').values).toMatchObject(typed);
  expect(page.text).toContain('Choose “picture.png” again');
  expect(
    (await page.submit('List it', { websiteUrl: 'a.example' })).notice,
  ).toBe('Postloom is listed.');
});

test.each([
  [
    'an SVG',
    400,
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
  ],
  ['too large', 413, Buffer.alloc(MAX_PICTURE_BYTES + 1)],
])('refuses a logo that is %s, and keeps the rest', async (_, status, logo) => {
  const page = await list({ logo });
  expect(page).toMatchObject({
    status,
    faults: { logo: expect.stringMatching(/^Choose/) },
  });
  expect(page.formWith('List it').values.name).toBe('Postloom');
});

test('limits how fast a founder lists', async () => {
  for (let used = 0; used < RATE_LIMITS.newListings.points; used++) {
    await server.context.rateLimiter.consume('newListings', ada.id);
  }
  expect(await list()).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.any(String) },
    alert: expect.stringContaining('Try again in'),
  });
});

test('sets a cost and a logo, keeps them, and clears them', async () => {
  await browser.submit(editPath, 'Save listing', {
    statedCloudCost: ' $1,200.50',
    logo: await createPng(),
  });
  await browser.submit(editPath, 'Save listing');
  expect(await shown()).toMatchObject({
    cloudCostMonthly: 120_050,
    logoUrl: expect.any(String),
  });

  await browser.submit(editPath, 'Save listing', {
    statedCloudCost: '',
    dropPicture: 'on',
  });
  expect(await shown()).toMatchObject({
    cloudCostMonthly: null,
    logoUrl: null,
  });
});

test('saves tiers past a blank row, and removes one', async () => {
  await browser.submit(editPath, 'Save listing', {
    'pricing.0.name': 'Team',
    'pricing.0.priceCents': '$1,200',
    'pricing.0.interval': 'year',
    'pricing.2.name': 'Free',
    'pricing.2.priceCents': '0',
  });
  const free = { name: 'Free', priceCents: 0, interval: 'month' };
  expect((await shown()).pricing).toEqual([
    { name: 'Team', priceCents: 120_000, interval: 'year' },
    free,
  ]);

  await browser.submit(editPath, 'Save listing', { 'pricing.0.remove': 'on' });
  expect((await shown()).pricing).toEqual([free]);
});

test('groups the digits of a saved tier’s price', async () => {
  await browser.submit(editPath, 'Save listing', {
    'pricing.0.name': 'Enterprise',
    'pricing.0.priceCents': '999999.99',
  });

  expect((await browser.get(editPath)).text).toContain('$999,999.99 · Monthly');
});

test('saves prices that are written with a period, or as “free”', async () => {
  await browser.submit(editPath, 'Save listing', {
    statedCloudCost: '$40 a month',
    'pricing.0.name': 'Hobby',
    'pricing.0.priceCents': 'free',
    'pricing.1.name': 'Solo',
    'pricing.1.priceCents': '$9/mo',
  });

  expect(await product.reload()).toMatchObject({
    statedCloudCost: 4000,
    pricing: [
      { priceCents: 0, interval: 'month' },
      { priceCents: 900, interval: 'month' },
    ],
  });
});

test('refuses a price that contradicts its tier’s interval', async () => {
  const { faults } = await browser.submit(editPath, 'Save listing', {
    'pricing.0.name': 'Team',
    'pricing.0.priceCents': '$9/mo',
    'pricing.0.interval': 'year',
  });

  expect(faults).toEqual({
    'pricing.0.priceCents':
      '“$9/mo” is monthly, but this field takes the yearly amount.',
  });
});

test('refuses pay that contradicts its job’s period', async () => {
  const { faults } = await browser.submit(
    `/products/${product.id}/jobs`,
    'Post job',
    { payMinCents: '$70/hr', payMaxCents: '150k/yr', period: 'hour' },
  );

  expect(faults).toEqual({
    payMaxCents: '“150k/yr” is yearly, but this field takes the hourly amount.',
  });
});

test('points at the row of a stack that is at fault, and keeps its history', async () => {
  const refused = await browser.submit(editPath, 'Save listing', {
    'stack.0.name': 'Redis',
    'stack.2.name': 'Harborhost',
    'stack.2.since': 'sept 2025',
    'stack.2.until': '2025-01',
  });
  expect(refused.faults).toEqual({
    'stack.1.until': 'Use a month from 2025-09 to now.',
  });

  const saved = await refused.submit('Save listing', {
    'stack.1.until': '1/2026',
  });
  const resaved = await saved.submit('Save listing');

  expect((await shown()).stack).toMatchObject([
    { name: 'Redis', since: '2026-03' },
  ]);
  expect(resaved.formWith('Save listing').values).toMatchObject({
    'stack.1.name': 'Harborhost',
    'stack.1.since': 'Sep 2025',
    'stack.1.until': 'Jan 2026',
  });
});

test('adds a timeline entry and removes it', async () => {
  const page = await browser.submit(editPath, 'Save listing', {
    text: 'First sale',
  });
  expect((await shown()).timeline).toMatchObject([
    { date: '2026-03-14', text: 'First sale' },
  ]);
  await page.submit('Remove this entry');
  expect((await shown()).timeline).toEqual([]);
});

describe('with every section of the editor filled in', () => {
  const EDITS = {
    tagline: 'Uptime checks',
    'pricing.0.name': 'Solo',
    'pricing.0.priceCents': '19',
    'stack.0.name': 'Redis',
    text: 'First sale',
  };

  test('saves them all at once', async () => {
    await browser.submit(editPath, 'Save listing', EDITS);

    expect(await shown()).toMatchObject({
      tagline: 'Uptime checks',
      pricing: [{ name: 'Solo', priceCents: 1900 }],
      stack: [{ name: 'Redis' }],
      timeline: expect.arrayContaining([
        expect.objectContaining({ text: 'First sale' }),
      ]),
    });
  });

  test('saves none when the last is invalid', async () => {
    const page = await browser.submit(editPath, 'Save listing', {
      ...EDITS,
      date: '2030-01-01',
    });

    expect(page.faults).toEqual({ date: 'That day hasn’t come yet.' });
    expect(await shown()).toMatchObject({
      tagline: '',
      pricing: [],
      stack: [],
    });
  });

  test('keeps the fields that follow an oversized logo', async () => {
    const page = await browser.submit(editPath, 'Save listing', {
      ...EDITS,
      logo: Buffer.alloc(MAX_PICTURE_BYTES + 2 ** 20),
    });

    expect(page.faults).toEqual({ logo: 'Choose a file of up to 8 MB.' });
    expect(page.formWith('Save listing').values).toMatchObject(EDITS);
  });

  test('returns the input when the session has ended', async () => {
    const editor = await browser.get(editPath);
    await ada.api.signOut({});

    const { status, html } = await editor.submit('Save listing', EDITS);

    expect(status).toBe(401);
    expect(html.querySelector('textarea').text.split('\n')).toEqual(
      expect.arrayContaining(Object.values(EDITS)),
    );
    expect(html.querySelector('main a').getAttribute('href')).toBe(
      `/signin?next=${encodeURIComponent(editPath)}`,
    );
  });

  test('offers no partial form when the body can’t be parsed', async () => {
    const page = await browser.submit(editPath, 'Save listing', {
      ...EDITS,
      tagline: 'x'.repeat(20_000),
    });

    expect(page.status).toBe(400);
    expect(page.html.querySelector('main form')).toBeNull();
  });
});

test('saves the maximum number of tiers and tools', async () => {
  const fields = {};
  for (let index = 0; index < MAX_TIERS; index++) {
    fields[`pricing.${index}.name`] = `Tier ${index}`;
    fields[`pricing.${index}.priceCents`] = '9';
  }
  for (let index = 0; index < MAX_STACK_ENTRIES; index++) {
    fields[`stack.${index}.name`] = `Tool ${index}`;
  }
  const fullEditor = await browser.submit(editPath, 'Save listing', fields);

  const { notice } = await fullEditor.submit('Save listing');

  expect(notice).toBe('Listing saved.');
  expect((await shown()).stack).toHaveLength(MAX_STACK_ENTRIES);
});

test.each([
  [['2026-03-14'], '2026-04-13'],
  [['2026-03-14', '2026-05-01'], '2026-05-31'],
  [['2026-04-14'], '2026-03-15'],
])('with launches on %j, suggests %s', async (dates, expected) => {
  for (const date of dates) {
    await server.launch(product, date);
  }

  const page = await browser.get(`/products/${product.id}/launches`);

  expect(page.formWith('Schedule launch').values.launchDate).toBe(expected);
  expect((await page.submit('Schedule launch')).status).toBe(200);
});

test.each([' 2026-04-20 ', 'April 20, 2026', '20 Apr 2026', '20.04.2026'])(
  'parses the launch day “%s”',
  async launchDate => {
    const { notice } = await browser.submit(
      `/products/${product.id}/launches`,
      'Schedule launch',
      { launchDate },
    );
    expect(notice).toBe('Launch scheduled for Apr 20, 2026.');
  },
);

test('cancels a launch, but not once midnight has passed', async () => {
  const scheduled = await browser.submit(
    `/products/${product.id}/launches`,
    'Schedule launch',
  );
  expect(scheduled.notice).toBe('Launch scheduled for Mar 15, 2026.');
  const cancelled = await scheduled.submit('Cancel this launch');
  expect(await server.sql('select from launches')).toEqual([]);

  const stale = await cancelled.submit('Schedule launch');
  server.clock.advance({ days: 1 });
  expect(await stale.submit('Cancel this launch')).toMatchObject({
    status: 409,
    alert: 'That launch has already gone live.',
  });
});

test('posts shipping updates, and edits and removes just one', async () => {
  const path = `/products/${product.id}/updates`;
  const feed = async () =>
    (await server.visitor.listShipEvents({})).items.map(({ text }) => text);
  await browser.submit(path, 'Post update', { text: 'RSS' });
  await browser.submit(path, 'Post update', { text: 'Drak mode' });

  const refused = await browser.submit(path, 'Save update', { text: ' ' });
  expect(
    refused.html.querySelectorAll('details[open] [aria-invalid]'),
  ).toHaveLength(1);
  await refused.submit('Save update', { text: 'Dark mode' });
  expect(await feed()).toEqual(['Dark mode', 'RSS']);
  await browser.submit(path, 'Remove this update');
  expect(await feed()).toEqual(['RSS']);
});

test.each([
  ['usd', 8_000_000],
  ['JPY', 80_000],
  ['KWD', 80_000_000],
])(
  'posts, edits, reopens and deletes a job paid in %s',
  async (currency, payMinCents) => {
    const board = async () => (await server.visitor.listJobs({})).items;
    await browser.submit(`/products/${product.id}/jobs`, 'Post job', {
      title: 'Engineer',
      payMinCents: '80k',
      payMaxCents: '120k',
      currency,
      location: 'Osaka',
      applyUrl: 'tidepool.example/jobs',
    });
    const path = `/jobs/${(await board())[0].id}/edit`;
    await browser.submit(path, 'Save job', { remote: 'on' });
    await server.sql(
      "update jobs set posted_at = posted_at - interval '61 days'",
    );
    await browser.submit(path, 'Post again');
    expect(await board()).toMatchObject([{ payMinCents, remote: true }]);

    await browser.submit(path, 'Delete for good');
    expect(await board()).toEqual([]);
  },
);

test('lets only its owner see a listing’s forms, or delete it', async () => {
  const other = await browseAs(server, await server.member('Bo'));
  const refused = await other.get(editPath);
  const { _csrf } = refused.formWith('Sign out').values;
  expect(refused.status).toBe(403);
  expect(
    (await other.post(`/products/${product.id}/delete`, { _csrf })).text,
  ).toContain('Only this product’s owner');

  expect((await browser.submit(editPath, 'Delete for good')).text).toContain(
    'No products yet',
  );
});
