import { startThread } from '../services/community/threads';
import { deleteListing, updateListing } from '../services/listings/listings';
import { saveTool } from '../services/stacks/catalog';
import { asOwner } from './support/builders';
import { allPages, serverForEachTest } from './support/server';

const server = serverForEachTest();

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

const addTools = async (...names) => {
  for (const name of names) {
    await saveTool(server.context, { name, category: 'Language' });
  }
};
const addProducts = async (...names) => {
  for (const name of names) {
    await server.product(ada, name);
  }
};
const namesIn = group => async q =>
  (await server.visitor.search({ q }))[group].map(
    hit => hit.name ?? hit.handle ?? hit.title,
  );
const [products, tools, founders] = ['products', 'tools', 'founders'].map(
  namesIn,
);

it('groups what it finds', async () => {
  await addProducts('Postloom', 'Tidepool');
  await addTools('PostgreSQL');
  await server.member('Poppy Reed');
  await startThread(server.context, ada.id, {
    kind: 'question',
    title: 'On positioning',
    body: 'Well?',
  });

  expect(await server.visitor.search({ q: 'po' })).toMatchObject({
    products: [{ name: 'Postloom' }],
    tools: [{ name: 'PostgreSQL' }],
    founders: [{ handle: 'poppy-reed' }],
    threads: [{ title: 'On positioning' }],
  });
  for (const list of [
    'searchProducts',
    'searchTools',
    'searchFounders',
    'searchThreads',
  ]) {
    expect((await server.visitor[list]({ q: 'po' })).items).toHaveLength(1);
  }
});

it('tells C, C++, C# and .NET apart', async () => {
  await addTools(
    'C',
    'C++',
    'C#',
    '.NET',
    'Netlify',
    'Next.js',
    'ASP.NET',
    'Nextjs Kit',
  );

  expect(await tools('c#')).toEqual(['C#']);
  expect(await tools('C++')).toEqual(['C++']);
  expect(await tools('.net')).toEqual(['.NET', 'ASP.NET']);
  expect(await tools('C')).toEqual(['C']);
  expect(await tools('c lang')).toEqual(['C']);
  expect(await tools('Next.js')).toEqual(['Next.js']);
  expect(await tools('next js')).toEqual(['Next.js']);
  expect(await tools('nextjs')).toEqual(['Next.js', 'Nextjs Kit']);
});

it('takes %, _ and quotes as plain text', async () => {
  await addProducts('100% Uptime', 'snake_case', 'O’Brien Books', 'Postloom');

  for (const q of [
    '%%',
    '__',
    'p%',
    '%po',
    'p_stloom',
    "''",
    '""',
    '\\\\',
    "' or 1=1 --",
    '!&|:*',
  ]) {
    expect([q, await products(q)]).toEqual([q, []]);
  }
  expect(await products('100%')).toEqual(['100% Uptime']);
  expect(await products('snake_c')).toEqual(['snake_case']);
  expect(await products('"o\'brien"')).toEqual(['O’Brien Books']);
});

it.each([
  ['CAFE', 'Café Ledger'],
  ['café', 'Cafe Ledger'],
  ['smorrebrod', 'Smørrebrød'],
  ['ｐｏｓｔ', 'Postloom'],
  ['ПОЧТ', 'Моя Почта'],
  ['東京', '東京メモ'],
  ['メモ', '東京メモ'],
  ['노트', '서울노트'],
  ['🚀🚀', '🚀🚀 Launcher'],
])('finds by %s the product %s', async (q, name) => {
  await addProducts(name, 'Bystander');

  expect(await products(q)).toEqual([name]);
});

it('forgives one typo, but not two, and leaves a real word alone', async () => {
  await addProducts('Postloom', 'Form', 'Farm');

  for (const q of ['postlom', 'postlooom', 'pastloom', 'opstloom']) {
    expect([q, await products(q)]).toEqual([q, ['Postloom']]);
  }
  expect(await products('pastlom')).toEqual([]);
  expect(await products('form')).toEqual(['Form']);
});

it('ranks the exact name, then a name’s start, then other words', async () => {
  await addProducts('Mail', 'Mailroom');
  await server.product(ada, 'Quill', { tagline: 'Mail for writers' });

  expect(await products('mail')).toEqual(['Mail', 'Mailroom', 'Quill']);
});

it('moves a listing up as it grows more complete', async () => {
  const older = await server.product(ada, 'Mailroom');
  await addProducts('Mailbag');
  expect(await products('mail')).toEqual(['Mailbag', 'Mailroom']);

  await updateListing(server.context, asOwner(older), { tagline: 'Sorted' });
  expect(await products('mail')).toEqual(['Mailroom', 'Mailbag']);
});

it('pages through common and rare matches in exactly that order', async () => {
  await server.sql(
    `insert into products (owner_id, name, tagline, website_url, website_key, completed_items, created_at)
    select $1, case when n % 71 = 0 then 'Kite' when n % 37 = 0 then 'Kitefin ' || n else 'Other' end,
      case when n % 13 = 0 then 'For kites' else '' end, 'https://example.com', n,
      array_fill('logo'::text, array[n * 31 % 7]), now()
    from generate_series(1, 4000) n`,
    [ada.id],
  );
  const expected = await server.sql(`
    select id from products where name like 'Kite%' or tagline <> ''
    order by name = 'Kite' desc, name like 'Kite%' desc, completeness desc, id desc`);

  expect(
    await allPages(server.visitor.searchProducts, { q: 'kite' }),
  ).toMatchObject(expected);
});

it('finds an entry below the top ones by any prefix of its last word', async () => {
  const word = 'internationalization';
  await addTools(`Easy Web ${word}`);
  await server.sql(`insert into tools (name, category)
    select 'Filler ' || n, 'Other' from generate_series(1, 100) n`);

  for (let length = 1; length <= word.length; length++) {
    expect(await tools(`web ${word.slice(0, length)}`)).toEqual([
      `Easy Web ${word}`,
    ]);
  }
});

it('finds a founder by handle first, and never by address', async () => {
  await ada.api.updateProfile({
    displayName: 'Augusta King',
    handle: 'countess',
  });
  await server.member('Countess Jones');

  expect(await founders('@Countess')).toEqual(['countess', 'countess-jones']);
  expect(await founders('king')).toEqual(['countess']);
  expect(await founders('ada@example.com')).toEqual([]);
});

it('forgets what is renamed, hidden, suspended or deleted', async () => {
  const renamed = await server.product(ada, 'Zebra One');
  await addProducts('Zebra Two');
  const deleted = await server.product(ada, 'Zebra Three');
  await server.member('Zebra Four');

  await updateListing(server.context, asOwner(renamed), { name: 'Okapi' });
  await server.sql(
    "update products set hidden_by = 'operator' where name = 'Zebra Two'",
  );
  await deleteListing(server.context, asOwner(deleted));
  await server.sql(
    "update users set suspended_at = now() where handle = 'zebra-four'",
  );

  expect([await products('zebra'), await founders('zebra')]).toEqual([[], []]);
  expect(await products('okapi')).toEqual(['Okapi']);
  expect(
    await server.sql("select from search_vocabulary where word like 'zebra%'"),
  ).toEqual([]);
});
