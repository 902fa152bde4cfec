import { cancelLaunch, scheduleLaunch } from '../services/launches/schedule';
import { deleteListing } from '../services/listings/listings';
import { asOwner } from './support/builders';
import { allPages, serverForEachTest } from './support/server';

const server = serverForEachTest();

let ada;
beforeEach(async () => {
  ada = await server.member('Ada');
});

const launchToday = async name => {
  const product = await server.product(ada, name);
  const { id } = await server.launch(product);
  return { product, target: { targetType: 'launch', targetId: id } };
};

const board = async (date?) =>
  (await allPages(server.visitor.listLaunches, { date })).map(
    ({ rank, product, upvotes }) => `${rank} ${product.name} ${upvotes}`,
  );

describe('the board', () => {
  it('orders by votes, then by who scheduled first', async () => {
    await launchToday('First');
    await launchToday('Second');
    const third = await launchToday('Third');
    await (await server.member('Bo')).api.castVote(third.target);

    expect(await board()).toEqual(['1 Third 1', '2 First 0', '3 Second 0']);
    expect(await server.visitor.listLaunches()).toMatchObject({
      date: '2026-03-14',
      total: 3,
    });
  });

  it('numbers its ranks across pages', async () => {
    const names = Array.from({ length: 41 }, (_, index) => `P${index}`);
    for (const name of names) {
      await launchToday(name);
    }

    expect(await board()).toEqual(
      names.map((name, index) => `${index + 1} ${name} 0`),
    );
  });

  it('refuses a day that does not exist and a made-up cursor', async () => {
    await expect(board('2026-02-30')).rejects.toMatchObject({
      status: 400,
      field: 'date',
    });
    await expect(
      server.visitor.listLaunches({ cursor: 'WzEsIngiXQ' }),
    ).rejects.toMatchObject({ status: 400, field: 'cursor' });
  });

  it('goes from scheduled to live to ended at 00:00 UTC with no job', async () => {
    const product = await server.product(ada, 'Tidepool');
    await server.launch(product, '2026-03-15');
    const statusAt = async moment => {
      server.clock.set(moment);
      const { items } = await server.visitor.listLaunches({
        date: '2026-03-15',
      });
      const { launches } = await server.visitor.getProduct({ id: product.id });
      return [items[0]?.status, launches[0]?.status];
    };

    expect(await statusAt('2026-03-14T23:59:59.999Z')).toEqual([
      undefined,
      undefined,
    ]);
    expect(await statusAt('2026-03-15T00:00:00Z')).toEqual(['live', 'live']);
    expect(await statusAt('2026-03-16T00:00:00Z')).toEqual(['ended', 'ended']);
  });

  it('keeps its ranks when a launch is upvoted after the close', async () => {
    await launchToday('First');
    const second = await launchToday('Second');
    server.clock.advance({ days: 1 });
    await (await server.member('Bo')).api.castVote(second.target);

    expect(await board('2026-03-14')).toEqual(['1 First 0', '2 Second 1']);
    const page = await server.visitor.getProduct({ id: second.product.id });
    expect(page.launches).toMatchObject([{ rank: 2, upvotes: 1 }]);
  });

  it('keeps its ranks when a product is deleted or added after the close', async () => {
    const first = await launchToday('First');
    await launchToday('Second');
    server.clock.advance({ days: 1 });
    await deleteListing(server.context, asOwner(first.product));
    await server.launch(await server.product(ada, 'Late'), '2026-03-14');
    await server.runJobs();

    expect(await board('2026-03-14')).toEqual(['2 Second 0', '3 Late 0']);
  });
});

describe('scheduling', () => {
  let product;
  beforeEach(async () => {
    product = await server.product(ada, 'Tidepool');
  });
  const schedule = (launchDate, userId = ada.id) =>
    scheduleLaunch(
      server.context,
      { productId: product.id, userId },
      { launchDate },
    );

  it('announces a launch and awards its Knots once, even after downtime', async () => {
    await schedule('2026-03-15');
    await server.runJobs();
    expect(await server.sql('select from notifications')).toEqual([]);

    server.clock.advance({ days: 4 });
    await Promise.all([server.runJobs(), server.runJobs()]);
    await server.runJobs();

    expect(await server.sql('select kind from notifications')).toEqual([
      { kind: 'launch_live' },
    ]);
    expect(await server.sql('select knots from users')).toEqual([
      { knots: 10 },
    ]);
  });

  it('keeps launches 30 days apart, on either side', async () => {
    await schedule('2026-05-01');

    await expect(schedule('2026-04-02')).rejects.toThrow('30 days apart');
    await expect(schedule('2026-05-30')).rejects.toThrow('30 days apart');
    await expect(schedule('2026-05-31')).resolves.toBeDefined();
  });

  it('refuses a past day, and anyone but the owner', async () => {
    const bo = await server.member('Bo');

    await expect(schedule('2026-03-13')).rejects.toThrow('That day is over');
    await expect(schedule('2026-04-01', bo.id)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('cancels a launch only before it goes live', async () => {
    const cancel = ({ id }) =>
      cancelLaunch(server.context, asOwner(product), id);
    await cancel(await schedule('2026-03-15'));
    const live = await schedule('2026-03-14');

    await expect(cancel(live)).rejects.toMatchObject({ code: 'conflict' });
  });
});
