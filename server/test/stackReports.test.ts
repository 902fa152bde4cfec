import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { savePriceChange } from '../services/stacks/catalog';
import { heading, paragraph, table } from '../services/stacks/markdown';
import { writeDueReports } from '../services/stacks/reports';
import { allPages, serverForEachTest } from './support/server';
import { addTools, hideProduct, productUsing } from './support/stacks';

const server = serverForEachTest();

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
  await addTools(server, 'Hosting', ['Harbor', 'Dockside']);
});

const using = (...uses) => productUsing(server, ada, 'Product', ...uses);

const reportsAt = async moment => {
  server.clock.set(moment);
  await server.runJobs();
  const reports = await allPages(server.visitor.listStackReports);
  return Promise.all(
    reports.map(({ id }) => server.visitor.getStackReport({ id })),
  );
};

/** What a reader shows for each heading, paragraph and cell. Markup shows as its type. */
const shown = markdown =>
  new MarkdownIt({ linkify: true, html: true })
    .parse(markdown, {})
    .filter(({ type }) => type === 'inline')
    .map(({ children }) =>
      children
        .map(({ type, content }) => (type === 'text' ? content : `{${type}}`))
        .join(''),
    );

describe('a monthly report', () => {
  it('is listed with the first 200 characters of its body', async () => {
    await using(['Harbor', '2025-01']);
    const [{ body }] = await reportsAt('2026-04-01T00:00:00Z');

    const { items } = await server.visitor.listStackReports();

    expect(items[0].body).toBe(`${body.slice(0, 200)}…`);
  });

  it('tells the month’s figures in prose and tables', async () => {
    await addTools(server, 'Database', ['PostgreSQL']);
    await using(['Harbor', '2025-01', '2026-03'], ['Dockside', '2026-03']);
    await using(
      ['Harbor', '2025-01', '2026-02'],
      ['Dockside', '2026-03'],
      ['PostgreSQL', '2025-01'],
    );
    await using(['Harbor', '2025-01'], ['PostgreSQL', '2026-03']);
    await using(['Dockside', '2025-01']);
    await hideProduct(server, await using(['Harbor', '2026-03']));
    for (const date of ['2026-02-28', '2026-03-03', '2026-04-01']) {
      await savePriceChange(server.context, {
        tool: 'Harbor',
        date,
        oldPrice: 2000,
        newPrice: 2550,
      });
    }

    const [report] = await reportsAt('2026-04-01T00:00:00Z');

    expect(report).toMatchObject({
      month: '2026-03',
      title: 'The state of indie stacks, March 2026',
      summary:
        'Dockside had the biggest gain, up 2 products. Harbor had the biggest loss, down 1 product.',
    });
    const lines = report.body.split('\n');
    expect(lines[0]).toBe(
      'At the end of March, 4 products on Knotyard listed 3 tools. Dockside was the most used, in 75% of stacks.',
    );
    expect(lines).toContain(
      'Founders made 2 switches, from Harbor to Dockside.',
    );
    expect(lines.filter(line => /^#|^\|.*\d/.test(line))).toEqual([
      '## Risers',
      '| Dockside | +2 | 3 |',
      '| PostgreSQL | +1 | 2 |',
      '## Fallers',
      '| Harbor | −1 | 1 |',
      '## Commonest switches',
      '| Harbor | Dockside | 2 |',
      '## Price changes',
      '| Harbor | $20 → $25.50 | +28% | Mar 3 |',
      '## Most used by category',
      '### Hosting',
      '| Dockside | 3 | 75% |',
      '| Harbor | 1 | 25% |',
      '### Database',
      '| PostgreSQL | 2 | 50% |',
      '## How this is counted',
    ]);
  });

  it('counts every price change, but lists only the 20 largest', async () => {
    await using(['Harbor', '2025-01']);
    for (let day = 10; day <= 31; day++) {
      await savePriceChange(server.context, {
        tool: 'Harbor',
        date: `2026-03-${day}`,
        oldPrice: 100,
        newPrice: 100 + day,
      });
    }

    const [{ body }] = await reportsAt('2026-04-01T00:00:00Z');

    expect(body).toContain('22 price rises. These are the 20 largest');
    expect(body.match(/\+\d+%/g)).toEqual(
      Array.from({ length: 20 }, (_, index) => `+${31 - index}%`),
    );
  });

  it('orders price changes by size, a newly paid tool first', async () => {
    await using(['Harbor', '2025-01']);
    for (const [date, oldPrice, newPrice] of [
      ['2026-03-01', 1000, 1100],
      ['2026-03-02', 1100, 0],
      ['2026-03-03', 0, 500],
    ]) {
      await savePriceChange(server.context, {
        tool: 'Harbor',
        date,
        oldPrice,
        newPrice,
      });
    }

    const [{ body }] = await reportsAt('2026-04-01T00:00:00Z');

    expect(body.match(/Now paid|[+−]\d+%/g)).toEqual([
      'Now paid',
      '−100%',
      '+10%',
    ]);
  });

  it('names no winner of a tie, and says when nothing moved', async () => {
    await using(['Harbor', '2025-01'], ['Dockside', '2025-01']);

    const [{ summary, body }] = await reportsAt('2026-04-01T00:00:00Z');

    expect(summary).toBe('A steady month: no tool rose or fell.');
    expect(body).toContain('Dockside was the joint most used');
    expect(body).not.toMatch(/Risers|Fallers|Price changes/);
  });

  it('is written once, and not before its month has ended', async () => {
    await using(['Harbor', '2025-01']);
    expect(await reportsAt('2026-03-31T23:59:59Z')).toEqual([]);

    const other = await server.startAnother();
    server.clock.set('2026-04-01T00:00:00Z');
    await Promise.all(
      [server, other].map(({ context }) => writeDueReports(context)),
    );
    const written = await reportsAt('2026-04-01T00:01:00Z');
    await using(['Dockside', '2026-03']);

    expect(written).toHaveLength(1);
    expect(await reportsAt('2026-04-02T00:00:00Z')).toEqual(written);
  });

  it('catches up after downtime, each month with its own figures', async () => {
    await using(['Harbor', '2025-01']);
    server.clock.set('2026-06-10T00:00:00Z');
    await using(['Harbor', '2026-04', '2026-05']);

    const reports = await reportsAt('2026-06-10T00:00:00Z');

    expect(reports.map(({ month, summary }) => `${month} ${summary}`)).toEqual([
      '2026-05 Harbor had the biggest loss, down 1 product.',
      '2026-04 Harbor had the biggest gain, up 1 product.',
      '2026-03 A steady month: no tool rose or fell.',
    ]);
    expect(await reportsAt('2028-03-01T00:00:00Z')).toHaveLength(24);
  });

  it('waits until some product lists a stack', async () => {
    await using();

    expect(await reportsAt('2026-06-01T00:00:00Z')).toEqual([]);
  });

  it('keeps an awkward name a name', async () => {
    const name = '1. A|B *x* [y](z) <b> https://evil.example\\';
    await addTools(server, '# <i>Odd</i> #', [name.replace(' ', '\n')]);
    await using([name, '2026-03']);

    const [{ body }] = await reportsAt('2026-04-01T00:00:00Z');

    expect(shown(body)).toEqual(
      expect.arrayContaining([
        name,
        '# <i>Odd</i> #',
        `${name} had the biggest gain, up 1 product.`,
      ]),
    );
    expect(shown(body).join()).not.toContain('{');
  });
});

it('reads back any text put in a heading, a paragraph or a table', () => {
  const pieces = [
    ...'\\`*_[]()<>|~&#!+-=.:/@1a \n',
    'www.a.io',
    'http://a.io',
    'a@b.io',
    '&amp;',
  ];
  const texts = fc
    .string({ unit: fc.constantFrom(...pieces), maxLength: 8 })
    .map(text => text.trim())
    .filter(Boolean);

  fc.assert(
    fc.property(texts, text => {
      const blocks = [
        heading(2, text),
        paragraph(text),
        table([{ title: text, cell: String }], [text]),
      ];
      expect(shown(blocks.join('\n\n'))).toEqual(
        Array(4).fill(text.replace(/\s+/g, ' ')),
      );
    }),
    { seed: 7, numRuns: 500 },
  );
});
