import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { IMPORT_KINDS, importFile } from '../services/imports/importFile';
import { scheduleLaunch } from '../services/launches/schedule';
import { disconnect, listConnections } from '../services/revenue/connections';
import { asOwner } from './support/builders';
import { raceWithTransaction } from './support/concurrency';
import { serverForEachTest } from './support/server';

const server = serverForEachTest(() => ({
  BILLING_SOURCES: JSON.stringify([
    {
      id: 'till',
      name: 'Tillwright',
      connectUrl: 'https://till.example',
      secret: `whsec_${'a'.repeat(32)}`,
    },
  ]),
}));

const run = (kind, text) =>
  importFile(server.context, IMPORT_KINDS.get(kind), Buffer.from(text));

const importExamples = async () => {
  for (const kind of IMPORT_KINDS.keys()) {
    await run(
      kind,
      readFileSync(join(__dirname, `../../docs/examples/${kind}.csv`)),
    );
  }
};

const refusalOf = (kind, text) =>
  run(kind, text).catch(({ message }) => message.split('\n'));

const everything = () =>
  Promise.all(
    [
      'users',
      'products',
      'launches',
      'tools',
      'tool_usages',
      'investors',
      'jobs',
    ].map(table => server.sql(`select * from ${table} order by id`)),
  );

it('fills the board, the tools and the directory from the example files', async () => {
  await importExamples();

  const [launch] = (await server.visitor.listLaunches()).items;
  const product = await server.visitor.getProduct({ id: launch.productId });
  expect(product).toMatchObject({
    name: 'Postloom',
    cloudCostMonthly: 31_050,
    cloudCostSelfReported: true,
    stack: [
      { name: 'Next.js' },
      { category: 'Database' },
      { name: 'Harborhost' },
    ],
  });
  expect(JSON.stringify(product.owner)).not.toMatch(/mira/i);
  expect(
    (await server.visitor.listTools({ category: 'Database' })).items,
  ).toMatchObject([{ productCount: 2 }]);
  expect(
    (await server.visitor.getTool({ id: product.stack[2].toolId }))
      .priceChanges,
  ).toMatchObject([{ newPrice: 150_050 }, { newPrice: 1_999 }]);
  expect(
    (await server.visitor.listInvestors({ type: 'angel' })).items,
  ).toMatchObject([{ name: 'Zoë Brandt', checkMinCents: 1_000_000 }]);
  expect((await server.visitor.listJobs()).items).toMatchObject([
    { currency: 'JPY', payMinCents: 7_000_000 },
    { currency: 'EUR', payMinCents: 8_000_000, remote: false },
    { period: 'hour', payMaxCents: 9_550, remote: true },
  ]);
});

it('changes nothing when the same files come again, months later', async () => {
  await importExamples();
  server.clock.advance({ months: 3 });
  await server.runJobs();
  const before = await everything();
  await importExamples();

  expect(await everything()).toEqual(before);
});

it.each([
  [
    'semicolons and a title',
    'sep=;\r\nOur products, 2026\r\n;;\r\nName;Website;Owner Email;Launch date;Cloud cost\r\n\r\nAster;aster.example;a@example.com;13.03.2026;1.200,50\r\n;;;;\r\n',
  ],
  [
    'tabs and a byte-order mark',
    '\uFEFFCLOUD_COST\tOWNER_EMAIL\tNAME\tWEBSITE\tLAUNCH_DATE\r$1,200.50\tA@Example.com\t Aster \thttps://aster.example\tMar 13, 2026',
  ],
  [
    'quotes, spaces and a repeated row',
    '"name", "website", "owner email", "launch date", "cloud cost", "tagline",\n' +
      '"Aster", "aster.example", "Al <a@example.com>", "3/13/26", "1,200.50", N/A,\n'.repeat(
        2,
      ),
  ],
])('reads a file with %s', async (_, text) => {
  await run('products', text);

  expect(
    await server.sql(`
      select name, tagline, website_url, email, launch_date::text, final_rank, cloud_cost::int
      from products, users, launches`),
  ).toEqual([
    {
      name: 'Aster',
      tagline: '',
      website_url: 'https://aster.example/',
      email: 'a@example.com',
      launch_date: '2026-03-13',
      final_rank: 1,
      cloud_cost: 120_050,
    },
  ]);
});

it('lists every fault by row and column, and saves nothing', async () => {
  const file = `name,website,owner email,launch date,cloud cost,billing source,billing account
Good,good.example,a@example.com,,,TILLWRIGHT,acct-1

${'x'.repeat(61)},long.example,a@example.com
Vague,vague.example,nobody,03/04/2026
Taken,taken.example,a@example.com,,,till,acct-1
Other,www.good.example,a@example.com
Wide,wide.example,a@example.com,,1,200,till,acct-2`;

  expect(await refusalOf('products', file)).toEqual([
    'Row 4, name: Use at most 60 characters.',
    expect.stringMatching(/^Row 5, owner email: /),
    expect.stringMatching(/^Row 5, launch date: .* ambiguous/),
    expect.stringMatching(/^Row 6, billing account: .* another product/),
    expect.stringMatching(/^Row 7: Row 2 is also “good.example”/),
    expect.stringMatching(/^Row 8: .* more cells than the header/),
    'Nothing was imported.',
  ]);
  expect((await everything()).flat()).toEqual([]);
});

it('refuses a job with no pay, inverted pay or an unknown company', async () => {
  await importExamples();
  const file = `company,title,pay min,pay max,currency,location,apply url
Postloom,Writer,,90k,USD,Oslo,postloom.example/1
Postloom,Editor,90k,80k,USD,Oslo,postloom.example/2
Nowhere,Chef,80k,90k,USD,Oslo,postloom.example/3`;

  expect(await refusalOf('jobs', file)).toEqual([
    'Row 2, pay min: This can’t be empty.',
    expect.stringMatching(/^Row 3, pay max: /),
    expect.stringMatching(/^Row 4, company: No product is called “Nowhere”/),
    'Nothing was imported.',
  ]);
});

it('accepts “free” and a named period in a tool price', async () => {
  await run(
    'tool-prices',
    'tool,date,old price,new price\nMailbarge,2026-03-01,Free,$9/mo',
  );

  expect(
    await server.sql(
      'select old_price::integer, new_price::integer from tool_price_changes',
    ),
  ).toEqual([{ old_price: 0, new_price: 900 }]);
});

it('refuses pay only when it names another period than its row', async () => {
  await importExamples();
  const file = `company,title,pay min,pay max,currency,location,apply url,period
Postloom,Writer,$40/hr,50,USD,Oslo,postloom.example/1,Hourly
Postloom,Editor,80k a year,90k,USD,Oslo,postloom.example/2,N/A
Postloom,Chef,$40/hr,50,USD,Oslo,postloom.example/3,`;

  expect(await refusalOf('jobs', file)).toEqual([
    expect.stringMatching(/^Row 4, pay min: “\$40\/hr” is hourly/),
    'Nothing was imported.',
  ]);
});

it.each([
  ['p.a.', 'year'],
  ['Per month', 'month'],
  ['/hr', 'hour'],
])('parses the pay period %s', async (cell, period) => {
  await importExamples();

  await run(
    'jobs',
    `company,title,pay min,pay max,currency,location,apply url,period
Postloom,Writer,40,50,USD,Oslo,postloom.example/1,${cell}`,
  );

  expect(
    await server.sql("select period from jobs where title = 'Writer'"),
  ).toEqual([{ period }]);
});

it('updates the planner’s row estimate after a large import', async () => {
  const rows = Array.from({ length: 500 }, (_, index) => `Tool ${index},Email`);

  await run('tools', ['name,category', ...rows].join('\n'));

  expect(
    await server.sql("select reltuples from pg_class where relname = 'tools'"),
  ).toEqual([{ reltuples: 500 }]);
});

it('gives no product to another owner', async () => {
  await importExamples();

  await expect(
    run(
      'products',
      'name,website,owner email\nMine,postloom.example,x@example.com',
    ),
  ).rejects.toThrow('Row 2, owner email: Someone else');
});

describe('a billing account that its owner disconnected', () => {
  const importProduct = website =>
    run(
      'products',
      `name,website,owner email,billing source,billing account\nAster,${website},ada@example.com,till,acct-1`,
    );

  let ada;
  beforeEach(async () => {
    ada = await server.member('Ada');
    await importProduct('aster.example');
    const [{ id }] = await listConnections(server.context, ada.id);
    await disconnect(server.context, ada.id, id);
  });

  it('stays disconnected when the same file is imported again', async () => {
    await importProduct('aster.example');

    expect(await listConnections(server.context, ada.id)).toEqual([]);
  });

  it('can be imported for another product', async () => {
    await importProduct('other.example');

    expect(await listConnections(server.context, ada.id)).toHaveLength(1);
  });
});

it('refuses a cell with two email addresses', async () => {
  await expect(
    run(
      'products',
      'name,website,owner email\nAster,aster.example,Al <a@example.com>; Bo <b@example.com>',
    ),
  ).rejects.toThrow('Row 2, owner email: Enter an email address');
});

it('refuses a launch within 30 days of one that is scheduled concurrently', async () => {
  const product = await server.product(await server.member('Ada'), 'Aster', {
    websiteUrl: 'aster.example',
  });

  const importResult = raceWithTransaction(
    server,
    () =>
      scheduleLaunch(server.context, asOwner(product), {
        launchDate: '2026-04-01',
      }),
    () =>
      run(
        'products',
        'name,website,owner email,launch date\nAster,aster.example,ada@example.com,2026-04-05',
      ),
  );

  await expect(importResult).rejects.toThrow('at least 30 days apart');
});

it.each([
  [Buffer.from('name,category\nCafé,Food', 'latin1'), 'isn’t UTF-8'],
  [Buffer.from('\uFEFFname,category', 'utf16le'), 'isn’t UTF-8'],
  [Buffer.from('name,category\nGo,Language', 'utf16le'), 'isn’t UTF-8'],
  ['name,kind\nGo,Language', 'no column for: category'],
  ['name,category,Name\nGo,Language,Rust', 'two columns for: name'],
  [
    'name,category\n"Go,Language\nRust,Language',
    'Row 2 has a stray quotation mark',
  ],
])(
  'names what is wrong with a file it cannot read (%#)',
  async (file, cause) => {
    await expect(run('tools', file)).rejects.toThrow(cause);
  },
);

it('names the columns that it left out', async () => {
  expect(await run('tools', 'name,category,Notes\nGo,Language,Fast')).toEqual({
    rowCount: 1,
    ignoredHeadings: ['Notes'],
  });
});
