import { updateListing } from '../../services/listings/listings';
import { queueDueRefreshes } from '../../services/revenue/schedule';
import { asOwner } from '../support/builders';
import {
  costOf,
  item,
  linkedProductForEachTest,
  subscribed,
  synced,
  unlinked,
} from '../support/revenue';
import { serverForEachTest, START_OF_TEST as NOW } from '../support/server';

const server = serverForEachTest();
const scene = linkedProductForEachTest(server);
const { deliver, page } = scene;

const mrr = async () => (await page()).verifiedMrr;
const history = async () =>
  (await page()).mrrHistory.map(
    ({ month, mrrCents }) => `${month} ${mrrCents}`,
  );

const UNVERIFIED = {
  revenueVerified: false,
  verifiedMrr: null,
  mrrGrowthPct: null,
  efficiency: null,
  mrrHistory: [],
  revenueSources: [],
  timeline: [],
};

describe('MRR', () => {
  it('is $35 for $120 a year, $50 a month at half price and a $99 trial', async () => {
    await deliver(
      subscribed('yearly', '2026-03-01', 0, { items: [item(12_000, 'year')] }),
      subscribed('half', '2026-03-01', 5000, { discount: { percentOff: 50 } }),
      subscribed('trial', '2026-03-01', 9900, { status: 'trialing' }),
      synced(NOW),
    );

    expect(await page()).toMatchObject({
      verifiedMrr: 3500,
      revenueSources: [{ name: 'Tillwright', lastHeardAt: NOW }],
    });
  });

  it('follows a discounted yearly plan in euros to its end', async () => {
    await deliver(
      subscribed('sub-9', '2026-03-14T09:00:00Z', 0, {
        currency: 'EUR',
        usdRate: 1.08,
        items: [item(12_000, 'year', { quantity: 2 })],
        discount: { percentOff: 50, until: '2026-09-01T00:00:00Z' },
        endsAt: '2027-03-14T09:00:00Z',
      }),
    );
    await scene.reach('2027-04-02');

    const { mrrHistory } = await page();
    expect(mrrHistory[0].month).toBe('2026-03');
    expect(mrrHistory.map(({ mrrCents }) => mrrCents)).toEqual([
      ...Array(6).fill(1080),
      ...Array(6).fill(2160),
      0,
      0,
    ]);
  });

  it('is taken at each month’s last instant in UTC, with no gaps', async () => {
    const at = (timestamp, cents) => ({
      ...subscribed('a', NOW, cents),
      timestamp,
    });
    await deliver(
      subscribed('a', '2025-08-10', 700, { status: 'trialing' }),
      at('2025-10-31T23:59:59.9999999Z', 100),
      at('2025-11-01T00:00:00Z', 0),
      at('2026-02-01T00:30:00+01:00', 300),
      synced(NOW),
    );

    expect(await history()).toEqual([
      '2025-10 100',
      '2025-11 0',
      '2025-12 0',
      '2026-01 300',
      '2026-02 300',
      '2026-03 300',
    ]);
    expect((await page()).mrrGrowthPct).toBeNull();
  });

  it('is verified as zero for a synced account with no customers', async () => {
    await deliver(synced(NOW));

    expect(await page()).toMatchObject({
      revenueVerified: true,
      verifiedMrr: 0,
      mrrHistory: [],
    });
  });

  it('shows nothing of a backfill until the account is synced', async () => {
    await deliver(subscribed('a', '2026-01-01', 3_000_000_000));
    expect(await page()).toMatchObject(UNVERIFIED);

    await deliver(synced(NOW));
    expect(await mrr()).toBe(3_000_000_000);
  });

  it('adds up a product’s accounts, each while it is linked', async () => {
    await scene.link(scene.product, 'second');
    await deliver(
      subscribed('a', '2026-01-01', 100_000),
      subscribed('a', '2026-02-01', 20_000, { account: 'second' }),
      synced(NOW),
      synced(NOW, 'second'),
    );
    expect(await mrr()).toBe(120_000);

    await deliver(unlinked(NOW));
    expect(await history()).toEqual(['2026-02 20000', '2026-03 20000']);

    await deliver(unlinked(NOW, 'second'));
    expect(await page()).toMatchObject(UNVERIFIED);
  });
});

describe('cloud cost', () => {
  it('sums each account’s newest report of its greatest month', async () => {
    await scene.link(scene.product, 'second');
    await deliver(
      costOf('2026-02', '2026-03-02', 4000),
      costOf('2026-02', '2026-03-01', 9999),
      costOf('2026-01', '2026-03-10', 7777),
      costOf('2025-12', '2026-01-01', 1000, {
        account: 'second',
        currency: 'eur',
        usdRate: 1.1,
      }),
      synced(NOW),
      synced(NOW, 'second'),
    );

    expect((await page()).cloudCostMonthly).toBe(5100);
  });

  it('is the founder’s own figure only when the sources report none', async () => {
    await updateListing(server.context, asOwner(scene.product), {
      statedCloudCost: 900,
    });
    await deliver(costOf('2026-01', NOW, 4000), synced(NOW));
    expect(await page()).toMatchObject({
      cloudCostMonthly: 4000,
      cloudCostSelfReported: false,
    });

    await deliver(costOf('2026-02', NOW, 0));
    expect(await page()).toMatchObject({
      cloudCostMonthly: 900,
      cloudCostSelfReported: true,
    });
  });
});

describe('when only time passes', () => {
  const pass = async when => {
    server.clock.set(when);
    await server.runJobs();
  };
  const NOON = '2026-03-16T12:00:00.000Z';
  const JUST_BEFORE = '2026-03-16T11:59:59.999Z';

  it.each([
    [
      'a subscription ends',
      subscribed('a', NOW, 1000, { endsAt: NOON }),
      1000,
      0,
    ],
    [
      'a discount ends',
      subscribed('a', NOW, 1000, { discount: { amountOff: 400, until: NOON } }),
      600,
      1000,
    ],
    ['a change sent early takes effect', subscribed('a', NOON, 1000), 0, 1000],
  ])('%s', async (_, event, before, after) => {
    await deliver(event, synced(NOW));
    await pass(JUST_BEFORE);
    expect(await mrr()).toBe(before);

    await pass(NOON);
    expect(await mrr()).toBe(after);
  });

  it('a month turns, and growth looks three months back from the new one', async () => {
    await deliver(
      subscribed('a', '2025-12-05', 1000),
      subscribed('a', '2026-01-05', 2000),
      subscribed('a', '2026-03-05', 1500),
    );
    await scene.reach('2026-03-31');
    expect((await page()).mrrGrowthPct).toBe(50);

    await pass('2026-04-01');
    expect((await history()).at(-1)).toBe('2026-04 1500');
    expect((await page()).mrrGrowthPct).toBe(-25);
  });

  it('a source falls silent seven days after its newest sync, until the next', async () => {
    await deliver(
      subscribed('a', '2025-01-01', 200_000),
      synced('2026-03-09T12:00:00Z'),
      synced('2026-03-08'),
    );
    await pass(JUST_BEFORE);
    expect(await mrr()).toBe(200_000);

    await pass(NOON);
    expect(await page()).toMatchObject(UNVERIFIED);

    await deliver(synced(NOON));
    expect(await mrr()).toBe(200_000);
  });

  it('a sync dated in the future lasts no longer than one dated now', async () => {
    await deliver(synced('2030-01-01'));
    await pass('2026-03-21T12:00:00Z');

    expect(await page()).toMatchObject(UNVERIFIED);
  });

  it('the refreshes that fall due give way to other jobs', async () => {
    await scene.link(await server.product(scene.ada, 'Rockpool'), 'second');
    await deliver(
      subscribed('a', NOON, 100_000),
      subscribed('a', NOW, 100_000, { account: 'second' }),
      synced(NOW),
    );
    server.clock.set(NOON);
    await queueDueRefreshes(server.context);
    await deliver(synced(NOON, 'second'));

    expect(
      await server.sql('select title from notifications order by id'),
    ).toEqual([
      { title: 'Rockpool passed $1K MRR' },
      { title: 'Tidepool passed $1K MRR' },
    ]);
  });

  it('a launch keeps the MRR that its day began with', async () => {
    await deliver(
      subscribed('a', '2026-01-10T00:00:00Z', 100),
      subscribed('a', '2026-01-10T00:00:01Z', 200),
      subscribed('a', '2026-03-16T08:00:00Z', 300),
      synced(NOW),
    );
    await scene.product.reload();
    const days = ['2025-11-01', '2026-01-10', '2026-03-16'];
    for (const day of days) {
      await server.launch(scene.product, day);
    }
    await server.runJobs();
    const atLaunch = () =>
      Promise.all(
        days.map(
          async date =>
            (await server.visitor.listLaunches({ date })).items[0].mrrAtLaunch,
        ),
      );

    await pass('2026-03-16');
    expect(await atLaunch()).toEqual([0, 100, 200]);
    await pass(NOON);
    expect(await atLaunch()).toEqual([0, 100, 200]);
  });
});
