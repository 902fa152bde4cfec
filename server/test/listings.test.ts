import sharp from 'sharp';
import request from 'supertest';
import { deleteListing, updateListing } from '../services/listings/listings';
import { addTimelineNote } from '../services/listings/notes';
import { setStack } from '../services/listings/stack';
import { asOwner } from './support/builders';
import { verifyRevenue } from './support/revenue';
import { serverForEachTest } from './support/server';

const server = serverForEachTest();

let ada, product;
beforeEach(async () => {
  ada = await server.member('Ada');
  product = await server.product(ada, 'Tidepool', {
    websiteUrl: ' tidepool.example ',
  });
});

const page = () => server.visitor.getProduct({ id: product.id });
const update = changes =>
  updateListing(server.context, asOwner(product), changes);
const stack = usages => setStack(server.context, asOwner(product), usages);
const picture = () =>
  sharp({
    create: { width: 900, height: 600, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();

it('shows a new listing with no revenue figure', async () => {
  expect(await page()).toMatchObject({
    websiteUrl: 'https://tidepool.example/',
    owner: { handle: 'ada' },
    revenueVerified: false,
    verifiedMrr: null,
    mrrHistory: [],
    completeness: 0,
  });
});

it.each([
  'HTTP://WWW.Tidepool.example/',
  'tidepool.example?utm_source=mail#top',
])('knows %s as a website that is already listed', async websiteUrl => {
  await expect(server.product(ada, 'Copy', { websiteUrl })).rejects.toThrow(
    'already listed',
  );
});

it.each([
  'data:text/html,hi',
  'ftp://files.example',
  'no spaces.example',
  'bank.example@evil.example',
])('refuses %s as a website', async websiteUrl => {
  await expect(update({ websiteUrl })).rejects.toThrow('Enter a web address');
});

it('grows more complete by a sixth with each item', async () => {
  const tools = ['Go', 'Redis', 'htmx'].map(name => ({
    name,
    since: '2026-01',
  }));
  const steps = [
    () => update({ tagline: 'Uptime checks for cron jobs' }),
    () =>
      update({
        pricing: [{ name: 'Solo', priceCents: 900, interval: 'month' }],
      }),
    async () => update({ logo: await picture() }),
    () => stack(tools.slice(1)),
    () => stack(tools),
    () => server.launch(product),
    () =>
      addTimelineNote(server.context, asOwner(product), {
        date: '2026-02-01',
        text: 'First sale',
      }),
  ];
  const seen = [];
  for (const step of steps) {
    await step();
    seen.push((await page()).completeness);
  }

  expect(seen).toEqual([17, 33, 50, 50, 67, 67, 83]);
});

it('writes launches and stack changes into the timeline', async () => {
  await server.launch(product);
  await stack([
    { name: 'Skyrack', since: '2025-06', until: '2026-01' },
    { name: 'Barebox', since: '2026-01' },
  ]);

  expect(await page()).toMatchObject({
    stack: [{ name: 'Barebox' }],
    timeline: [
      { date: '2026-03-14', kind: 'launch' },
      {
        date: '2026-01-01',
        text: 'Started using Barebox. Stopped using Skyrack',
      },
      { date: '2025-06-01', text: 'Started using Skyrack' },
    ],
  });
});

it('keeps the stack when a new one lists a tool twice', async () => {
  await stack([{ name: 'Go', since: '2025-01' }]);

  await expect(
    stack([
      { name: 'Redis', since: '2025-01' },
      { name: 'redis', since: '2025-06' },
    ]),
  ).rejects.toMatchObject({
    details: { faults: { 'stack.1.name': expect.any(String) } },
  });
  expect((await page()).stack).toMatchObject([{ name: 'Go' }]);
});

it('deletes a listing’s notifications with it, and no others', async () => {
  await server.launch(product);
  await verifyRevenue(server, product, { mrr: 100_000 });
  await server.launch(await server.product(ada, 'Driftwood'));

  await deleteListing(server.context, asOwner(product));

  expect((await ada.api.listNotifications()).items).toMatchObject([
    { title: 'Driftwood is live' },
  ]);
});

describe('a logo', () => {
  it('is served small, and deleted once replaced or unused', async () => {
    await update({ logo: await picture() });
    const { logoUrl } = await page();
    const { body } = await request(logoUrl).get('').expect(200);
    expect(await sharp(body).metadata()).toMatchObject({
      format: 'webp',
      width: 256,
      height: 256,
    });

    await update({ logo: await picture() });
    await request(logoUrl).get('').expect(404);

    await deleteListing(server.context, asOwner(product));
    expect(await server.sql('select from pictures')).toEqual([]);
  });

  it('is never an SVG', async () => {
    const logo = Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    );

    await expect(update({ logo })).rejects.toThrow('PNG, JPEG or WebP');
  });
});
