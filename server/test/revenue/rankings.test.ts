import { verifyRevenue } from '../support/revenue';
import { allPages, serverForEachTest } from '../support/server';

const server = serverForEachTest();

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

const verified = async (name, revenue, fields?) =>
  verifyRevenue(server, await server.product(ada, name, fields), revenue);

const FIGURES = {
  mrr: 'verifiedMrr',
  growth: 'mrrGrowthPct',
  efficiency: 'efficiency',
};
const ranking = async (metric, minMrr?) =>
  (await allPages(server.visitor.listRanking, { metric, minMrr })).map(
    ({ rank, product }) =>
      `${rank} ${product.name} ${product[FIGURES[metric]]}`,
  );

it('Acceptance check 4: MRR 500000 over cost 50000 is 10, and no cost is no rank', async () => {
  await verified('Pollen', { mrr: 500_000, cloudCost: 50_000 });
  await verified('Stated', { mrr: 90_000 }, { statedCloudCost: 4_000 });
  await verified('No cost', { mrr: 900_000 });
  await verified('Zero cost', { mrr: 900_000, cloudCost: 0 });

  expect(await ranking('efficiency')).toEqual(['1 Stated 22.5', '2 Pollen 10']);
});

it('ranks growth over three months, leaving out what had nothing then', async () => {
  await verified('Falling', { mrr: [1000, 0, 0, 750] });
  await verified('Rising', { mrr: [1, 1000, 5, 5, 1070] });
  await verified('Young', { mrr: [100, 500, 9000] });
  await verified('Revived', { mrr: [100, 0, 100, 500, 9000] });

  expect(await ranking('growth')).toEqual(['1 Rising 7', '2 Falling -25']);
});

describe.each(Object.keys(FIGURES))('the %s ranking', metric => {
  const withMrr = (name, cents) =>
    verified(name, { mrr: [7, 7, 7, cents], cloudCost: 7 });
  const places = async (minMrr?) =>
    (await ranking(metric, minMrr)).map(row => row.split(' ', 2).join(' '));

  it('leaves out what is unverified or hidden', async () => {
    await withMrr('Shown', 100);
    await (await withMrr('Hidden', 200)).update({ hiddenBy: 'operator' });
    await server.product(ada, 'Unverified', { statedCloudCost: 100 });

    expect(await places()).toEqual(['1 Shown']);
  });

  it('filters by least MRR', async () => {
    await withMrr('Under', 99_999);
    await withMrr('Level', 100_000);
    await withMrr('Over', 1_000_000);

    expect(await places(100_000)).toEqual(['1 Over', '2 Level']);
    expect(await places(100_001)).toEqual(['1 Over']);
    expect(await places(10_000_000)).toEqual([]);
  });

  it('pages through a tie in the order of listing', async () => {
    const names = Array.from({ length: 22 }, (_, index) => `P${index}`);
    for (const name of names) {
      await withMrr(name, 100);
    }

    expect(await places()).toEqual(
      names.map((name, index) => `${index + 1} ${name}`),
    );
  });
});
