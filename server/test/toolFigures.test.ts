import { AsyncLocalStorage } from 'node:async_hooks';
import { shiftMonth } from '@knotyard/contract/calendar';
import fc from 'fast-check';
import { bandComparisonOf } from '../db/queries/bands';
import { stackPriceChangesOf } from '../db/queries/tools';
import { statement } from '../db/statement';
import { deleteListing, updateListing } from '../services/listings/listings';
import {
  deleteTool,
  savePriceChange,
  updateTool,
} from '../services/stacks/catalog';
import { refreshStackFigures } from '../services/stacks/refresh';
import { asOwner } from './support/builders';
import { verifyRevenue } from './support/revenue';
import { serverForEachTest } from './support/server';
import { addTools, hideProduct, productUsing, restack } from './support/stacks';

const server = serverForEachTest();

const HOSTS = ['Harbor', 'Dockside', 'Barebox'];

let ada;
let ids;
beforeEach(async () => {
  ada = await server.member('Ada');
  ids = await addTools(server, 'Hosting', HOSTS);
});

const using = (...uses) => productUsing(server, ada, 'Product', ...uses);
const leaving = (until, next?, since = until) =>
  using(['Harbor', '2024-01', until], ...(next ? [[next, since]] : []));

const page = async (name = 'Harbor') => {
  await server.runJobs();
  return server.visitor.getTool({ id: ids[name] });
};

const lines = ({ commonest }) =>
  commonest.map(
    ({ from, to, count, month, countInMonth }) =>
      `${from.name} > ${to.name}: ${count}, ${countInMonth} in ${month}`,
  );

const changePrice = (date, oldPrice, newPrice, tool = 'Harbor') =>
  savePriceChange(server.context, { tool, date, oldPrice, newPrice });

describe('switches', () => {
  it('pair a drop with a take-up of the same category within a month', async () => {
    await addTools(server, 'Payments', ['Tillpay']);
    await leaving('2025-12', 'Dockside');
    await leaving('2025-12', 'Dockside', '2025-11');
    await leaving('2025-12', 'Dockside', '2026-01');
    await leaving('2026-02', 'Barebox');
    await using(['Barebox', '2024-01', '2025-11'], ['Harbor', '2025-11']);

    await leaving('2025-12', 'Dockside', '2025-10');
    await leaving('2025-12', 'Dockside', '2026-02');
    await leaving('2025-12', 'Tillpay');
    await leaving('2025-12', 'Harbor', '2026-01');
    await hideProduct(server, await leaving('2025-12', 'Dockside'));

    const { recent } = (await page()).switches;
    expect(lines(recent.out)).toEqual([
      'Harbor > Dockside: 3, 2 in 2025-12',
      'Harbor > Barebox: 1, 1 in 2026-02',
    ]);
    expect(lines(recent.in)).toEqual(['Barebox > Harbor: 1, 1 in 2025-11']);
    expect([recent.out.total, recent.in.total]).toEqual([4, 1]);
  });

  it('never run backwards between two short trials', async () => {
    await using(
      ['Harbor', '2026-01', '2026-01'],
      ['Dockside', '2026-02', '2026-02'],
    );

    expect((await page()).switches.allTime).toMatchObject({
      in: { total: 0 },
      out: { total: 1 },
    });
  });

  it('begin only once an operator has sorted both tools', async () => {
    await updateTool(server.context, ids.Harbor, {
      name: 'Harbor',
      category: 'other',
    });
    await leaving('2026-01', 'Newcomer');
    expect((await page()).switches.allTime.out.total).toBe(0);

    await addTools(server, 'Hosting', ['Harbor']);
    expect((await page()).switches.allTime.out.total).toBe(0);
    await addTools(server, 'Hosting', ['Newcomer']);
    expect((await page()).switches.allTime.out.total).toBe(1);
  });

  it('follow the other tool’s renaming and deletion', async () => {
    await leaving('2026-01', 'Dockside');
    await page();

    await updateTool(server.context, ids.Dockside, {
      name: 'Quay',
      category: 'Hosting',
    });
    expect(lines((await page()).switches.allTime.out)).toEqual([
      'Harbor > Quay: 1, 1 in 2026-01',
    ]);
    await deleteTool(server.context, ids.Dockside);
    expect(lines((await page()).switches.allTime.out)).toEqual([]);
  });

  it('stop being recent as the months turn, with no write to prompt it', async () => {
    await leaving('2025-09', 'Dockside');
    await leaving('2025-10', 'Dockside');
    await leaving('2025-10');
    await using(['Harbor', '2026-03']);
    expect(await page()).toMatchObject({
      recentChange: -1,
      switches: {
        recent: { out: { total: 1 } },
        allTime: { out: { total: 2 } },
      },
    });

    server.clock.set('2026-04-01T00:00:00Z');
    expect(await page()).toMatchObject({
      recentChange: 1,
      switches: {
        recent: { out: { total: 0 } },
        allTime: { out: { total: 2 } },
      },
    });
  });

  it('equal the moves that products made, whatever their histories', async () => {
    const products = [await using(), await using(), await using()];
    // A product stays with each host for 3 months or more, then pauses for `gap`.
    const stay = fc.record({
      host: fc.constantFrom(...HOSTS),
      months: fc.integer({ min: 3, max: 6 }),
      gap: fc.nat(2),
    });
    const histories = fc.array(fc.array(stay, { maxLength: 4 }), {
      minLength: 3,
      maxLength: 3,
    });

    await fc.assert(
      fc.asyncProperty(histories, async all => {
        const moves = [];
        for (const [index, stays] of all.entries()) {
          let month = '2022-01';
          const uses = stays.map(({ host, months, gap }, step) => {
            const next = stays[step + 1]?.host ?? host;
            if (next !== host && gap < 2) {
              moves.push({ from: host, to: next });
            }
            const since = month;
            month = shiftMonth(since, months + gap);
            return [host, since, shiftMonth(since, months)];
          });
          await restack(server, products[index], ...uses);
        }
        await refreshStackFigures(server.context);

        const { switches } = await server.visitor.getTool({ id: ids.Harbor });
        expect(switches.allTime).toMatchObject({
          in: { total: moves.filter(({ to }) => to === 'Harbor').length },
          out: { total: moves.filter(({ from }) => from === 'Harbor').length },
        });
      }),
      { seed: 7, numRuns: 15 },
    );
  });
});

describe('a price change', () => {
  it('gives its percentage, unless the tool was free', async () => {
    await changePrice('2024-06-01', 0, 2500);
    await changePrice('2025-03-12', 2500, 2000);
    await changePrice('2025-11-03', 2000, 2500);

    expect(
      (await page()).priceChanges.map(({ changePct }) => changePct),
    ).toEqual([25, -20, null]);
  });

  it('counts who left in its month and the next three, and for what', async () => {
    await leaving('2025-10', 'Dockside');
    await leaving('2026-01', 'Dockside', '2026-02');
    await leaving('2025-11', 'Barebox');
    await leaving('2025-12');

    await leaving('2025-09', 'Barebox', '2025-10');
    await leaving('2026-02', 'Barebox');
    await using(['Harbor', '2025-11', '2025-12'], ['Barebox', '2025-12']);
    await hideProduct(server, await leaving('2025-11', 'Barebox'));
    await page();
    await changePrice('2025-10-20', 2000, 2500);

    expect((await page()).priceChanges).toMatchObject([
      {
        leftCount: 4,
        leftFor: [
          { name: 'Dockside', count: 2 },
          { name: 'Barebox', count: 1 },
        ],
      },
    ]);
  });
});

describe('what a stack costs', () => {
  const earning = async (mrr, cloudCost?) =>
    verifyRevenue(server, await using(['Harbor', '2025-01']), {
      mrr,
      cloudCost,
    });

  it('has a median only with five verified, costed products in the band', async () => {
    await earning(100_000, 10_000);
    await earning(200_000, 5_000);
    await earning(600_000, 20_000);
    await earning(900_000, 450_000);
    const uncosted = await earning(300_000);
    const unverified = await using(['Harbor', '2025-01']);
    await updateListing(server.context, asOwner(unverified), {
      statedCloudCost: 1,
    });
    await hideProduct(server, await earning(500_000, 1));
    await restack(server, await earning(500_000, 1), [
      'Harbor',
      '2025-01',
      '2025-06',
    ]);
    expect((await page()).costBands).toEqual([
      {
        band: 'to10k',
        productCount: 4,
        medianCloudCost: null,
        medianEfficiency: null,
      },
    ]);

    // Costs 50, 100, 150, 200 and 4,500; efficiencies 2, 10, 20, 30 and 40.
    await updateListing(server.context, asOwner(uncosted), {
      statedCloudCost: 15_000,
    });
    expect((await page()).costBands).toEqual([
      {
        band: 'to10k',
        productCount: 5,
        medianCloudCost: 15_000,
        medianEfficiency: 20,
      },
    ]);

    await earning(800_050, 16_001);
    expect((await page()).costBands).toEqual([
      {
        band: 'to10k',
        productCount: 6,
        medianCloudCost: 15_501,
        medianEfficiency: 25,
      },
    ]);
  });

  it('puts a product on a boundary in the band above', async () => {
    for (const mrr of [
      99_999, 100_000, 999_999, 1_000_000, 9_999_999, 10_000_000,
    ]) {
      await earning(mrr, 1_000);
    }

    expect(
      (await page()).costBands.map(
        ({ band, productCount }) => `${band} ${productCount}`,
      ),
    ).toEqual(['under1k 1', 'to10k 2', 'to100k 2', 'above100k 1']);
  });

  it('forgets revenue whose verification has lapsed', async () => {
    await earning(100_000, 10_000);
    expect((await page()).costBands).toHaveLength(1);

    server.clock.set('2026-03-22T12:00:00Z');
    expect((await page()).costBands).toEqual([]);
  });
});

describe('for a product’s owner', () => {
  const read = async (fragment, { id }) => {
    await server.runJobs();
    const query = statement(
      `select ${fragment('product')} as value from products product where id = $id`,
    );
    return (await server.context.db.query(query, { id }))[0].value;
  };

  it('growth and efficiency are set against the medians of the band', async () => {
    const growing = async (now, cloudCost?) =>
      verifyRevenue(server, await using(), {
        mrr: [100_000, 100_000, 100_000, now],
        cloudCost,
      });
    const own = await growing(150_000, 10_000);
    const peer = await growing(110_000, 10_000);
    for (const mrr of [120_000, 125_000, 400_000, 5_000_000]) {
      await growing(mrr);
    }

    expect(await read(bandComparisonOf, own)).toEqual({
      band: 'to10k',
      growth: { own: 50, median: 25, productCount: 5 },
      efficiency: { own: 15, median: null, productCount: 2 },
    });
    expect(await read(bandComparisonOf, await using())).toBeNull();

    await deleteListing(server.context, asOwner(peer));
    expect((await read(bandComparisonOf, own)).growth).toEqual({
      own: 50,
      median: null,
      productCount: 4,
    });
  });

  it('recent price changes are those of the tools in use today', async () => {
    const own = await leaving('2026-01', 'Dockside');
    await changePrice('2026-02-01', 100, 200, 'Harbor');
    await changePrice('2025-09-30', 100, 200, 'Dockside');
    await changePrice('2025-10-01', 200, 300, 'Dockside');
    await changePrice('2026-05-01', 300, 600, 'Dockside');

    expect(await read(stackPriceChangesOf, own)).toMatchObject([
      { toolName: 'Dockside', date: '2026-05-01', changePct: 100 },
      { toolName: 'Dockside', date: '2025-10-01', changePct: 50 },
    ]);
  });
});

describe('stored figures', () => {
  it('queue one refresh for a burst of writes', async () => {
    await leaving('2026-01', 'Dockside');
    await leaving('2026-01', 'Barebox');

    expect(
      await server.sql(
        "select from graphile_worker.jobs where task_identifier = 'refreshStackFigures'",
      ),
    ).toHaveLength(1);
  });

  it('pass over a tool that is being edited, and come back to it', async () => {
    const countOf = async name =>
      (await server.visitor.getTool({ id: ids[name] })).productCount;
    // Bound here, so that it doesn't join the transaction below.
    const refreshApart = AsyncLocalStorage.bind(() =>
      refreshStackFigures(server.context),
    );
    await using(['Harbor', '2025-01'], ['Dockside', '2025-01']);

    await server.context.db.transaction(async () => {
      await server.context.db.models.Tool.findByPk(ids.Harbor, { lock: true });
      await refreshApart();
    });

    expect([await countOf('Harbor'), await countOf('Dockside')]).toEqual([
      0, 1,
    ]);
    expect((await page()).productCount).toBe(1);
  });

  it('are rewritten only for the tools that a write touched', async () => {
    const version = async () => {
      await server.runJobs();
      return server.sql('select xmin from tool_figures where tool_id = $1', [
        ids.Harbor,
      ]);
    };
    await using(['Harbor', '2025-01']);
    const before = await version();

    await using(['Dockside', '2025-01']);
    expect(await version()).toEqual(before);
    await using(['Harbor', '2025-01']);
    expect(await version()).not.toEqual(before);
  });
});
