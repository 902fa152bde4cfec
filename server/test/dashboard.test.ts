import { randomUUID } from 'node:crypto';
import { limitViewsFrom } from '../services/dashboard/views';
import { applyAsInvestor } from '../services/directory/applications';
import { saveInvestor } from '../services/directory/investors';
import { unwatchProduct, watchProduct } from '../services/directory/watches';
import { setStack } from '../services/listings/stack';
import { RATE_LIMITS } from '../services/rateLimits';
import { savePriceChange } from '../services/stacks/catalog';
import { asOwner } from './support/builders';
import { verifyRevenue } from './support/revenue';
import { allPages, serverForEachTest, START_OF_TEST } from './support/server';

const server = serverForEachTest();

let ada, product, id;
beforeEach(async () => {
  ada = await server.member('Ada');
  product = await server.product(ada, 'Tidepool', { tagline: 'Uptime checks' });
  id = product.id;
});

const TERMS = { type: 'fund', checkMinCents: 100, checkMaxCents: 200 };
const dashboard = () => ada.api.getDashboard({ id });
const view = (api, installId = randomUUID()) =>
  api.recordView({ id, installId });

const investor = async name => {
  const member = await server.member(name);
  await saveInvestor(server.context, { ...TERMS, name, userId: member.id });
  return member;
};

const watcher = async name => {
  const member = await investor(name);
  await watchProduct(server.context, { userId: member.id, productId: id });
  return member;
};

describe('views', () => {
  it('count once for each viewer and UTC day, and never for the owner', async () => {
    const bo = await server.member('Bo');
    const installId = randomUUID();
    const everyoneLooks = () =>
      Promise.all([
        view(ada.api),
        view(bo.api),
        view(bo.api),
        view(server.visitor, installId),
        view(server.visitor, installId),
      ]);

    await everyoneLooks();
    server.clock.set('2026-03-14T23:59:59Z');
    await everyoneLooks();
    expect((await dashboard()).views7Days).toEqual({
      count: 2,
      changePct: null,
    });

    server.clock.set('2026-03-15T00:00:00Z');
    await everyoneLooks();
    expect((await dashboard()).views7Days.count).toBe(4);
  });

  it('are set against as many days before', async () => {
    for (const daysAgo of [
      0, 0, 6, 7, 13, 14, 29, 30, 30, 30, 30, 30, 30, 30, 59, 60,
    ]) {
      server.clock.set(START_OF_TEST);
      server.clock.advance({ days: -daysAgo });
      await view(server.visitor);
    }
    server.clock.set(START_OF_TEST);

    expect(await dashboard()).toMatchObject({
      views7Days: { count: 3, changePct: 50 },
      views30Days: { count: 7, changePct: -12.5 },
    });
  });

  it('are an investor’s only if approved and not blocked, for seven days', async () => {
    const applicant = await server.member('Applicant');
    await applyAsInvestor(server.context, applicant.id, {
      ...TERMS,
      name: 'Hopeful',
    });
    const [approved, blocked] = [
      await investor('North'),
      await investor('South'),
    ];
    await ada.api.blockPerson({ blockedId: blocked.id });

    await Promise.all(
      [applicant, approved, blocked].map(({ api }) => view(api)),
    );

    server.clock.advance({ days: 6 });
    expect((await dashboard()).investorViews7Days).toBe(1);
    server.clock.advance({ days: 1 });
    expect((await dashboard()).investorViews7Days).toBe(0);
  });

  it('don’t give an investor away by changing on a block or a deletion', async () => {
    const north = await investor('North');
    await view(north.api);
    const before = await dashboard();

    await ada.api.blockPerson({ blockedId: north.id });
    expect(await dashboard()).toEqual(before);

    await server.sql('delete from users where id = $1', [north.id]);
    expect(await dashboard()).toEqual(before);
    expect(
      await server.sql('select viewer_id, install_id from product_views'),
    ).toEqual([{ viewer_id: null, install_id: null }]);
  });

  it('are limited for each network address, which is not stored', async () => {
    await limitViewsFrom(server.context, '127.0.0.1');
    const [{ key }] = await server.sql(
      "update rate_limits set points = $1 where key like 'views%' returning key",
      [RATE_LIMITS.viewsFromAddress.points],
    );

    await expect(view(server.visitor)).rejects.toMatchObject({ status: 429 });
    expect(key).not.toContain('127.0.0.1');
  });

  it('stop while the product is hidden, as its owner is told', async () => {
    await product.update({ hiddenBy: 'operator' });

    await expect(view(server.visitor)).rejects.toMatchObject({ status: 404 });
    expect((await dashboard()).hidden).toBe(true);
  });
});

it('names the investors who watch, latest first', async () => {
  const names = ['A', 'B', 'C', 'D', 'E', 'F'];
  for (const name of [...names].reverse()) {
    server.clock.advance({ hours: 1 });
    await watcher(name);
  }
  await unwatchProduct(server.context, {
    userId: (await watcher('Left')).id,
    productId: id,
  });
  await (await watcher('Blocker')).api.blockPerson({ blockedId: ada.id });
  await server.sql('update users set suspended_at = now() where id = $1', [
    (await watcher('Suspended')).id,
  ]);

  const everyone = await allPages(ada.api.listWatchers, { id });
  expect(everyone.map(({ name }) => name)).toEqual(names);
  expect(await dashboard()).toMatchObject({
    watcherCount: 6,
    watchers: everyone.slice(0, 5),
  });
});

it('says what to fill in next', async () => {
  expect(await dashboard()).toMatchObject({
    completeness: 17,
    missingItems: ['logo', 'pricing', 'stack', 'revenue', 'timeline'],
    stackSize: 0,
    verifiedMrr: null,
  });
});

it('sets verified revenue against its band, with price changes in the stack', async () => {
  expect(await dashboard()).toMatchObject({
    bandComparison: null,
    stackPriceChanges: [],
  });

  await verifyRevenue(server, product, {
    mrr: [200_000, 210_000, 230_000, 250_000],
  });
  await setStack(server.context, asOwner(product), [
    { name: 'Harborhost', since: '2025-01' },
  ]);
  await savePriceChange(server.context, {
    tool: 'Harborhost',
    date: '2026-03-01',
    oldPrice: 2000,
    newPrice: 2500,
  });

  expect(await dashboard()).toMatchObject({
    verifiedMrr: 250_000,
    mrrGrowthPct: 25,
    bandComparison: { growth: { own: 25, median: null } },
    stackSize: 1,
    stackPriceChanges: [{ toolName: 'Harborhost', newPrice: 2500 }],
  });
});

it('shows scheduled launches, and keeps a closed day’s rank after a late vote', async () => {
  const [bo, cy] = [await server.member('Bo'), await server.member('Cy')];
  await server.launch(await server.product(bo, 'Scheduled first'));
  const launch = await server.launch(product);
  await server.launch(product, '2026-05-01');
  expect((await dashboard()).launches[1]).toMatchObject({
    status: 'live',
    rank: 2,
  });

  server.clock.advance({ days: 1 });
  await cy.api.castVote({ targetType: 'launch', targetId: launch.id });

  const closed = { id: launch.id, status: 'ended', rank: 2, upvotes: 1 };
  expect((await dashboard()).launches).toMatchObject([
    { status: 'scheduled', rank: null },
    closed,
  ]);
  expect((await server.visitor.getProduct({ id })).launches).toMatchObject([
    closed,
  ]);
  expect(
    (await server.visitor.listLaunches({ date: '2026-03-14' })).items[1],
  ).toMatchObject(closed);
});

it('is for the owner alone', async () => {
  const bo = await server.member('Bo');

  for (const call of ['getDashboard', 'listWatchers']) {
    await expect(server.visitor[call]({ id })).rejects.toMatchObject({
      status: 401,
    });
    await expect(bo.api[call]({ id })).rejects.toMatchObject({ status: 403 });
    await expect(ada.api[call]({ id: '999999' })).rejects.toMatchObject({
      status: 404,
    });
  }
  expect((await bo.api.listMyListings()).items).toEqual([]);
});

it('lists the owner’s products, newest first, with their week’s views', async () => {
  await server.product(ada, 'Second');
  await view(server.visitor);

  expect((await ada.api.listMyListings()).items).toMatchObject([
    { name: 'Second', views7Days: { count: 0 } },
    { name: 'Tidepool', views7Days: { count: 1 } },
  ]);
});
