import {
  editShipUpdate,
  listOwnShipUpdates,
  removeShipUpdate,
} from '../../services/community/shipping';
import { asOwner } from '../support/builders';
import { setHidden, ship } from '../support/community';
import { verifyRevenue } from '../support/revenue';
import { allPages, serverForEachTest } from '../support/server';

const server = serverForEachTest();

let ada, tidepool;
beforeEach(async () => {
  ada = await server.member('Ada');
  tidepool = await server.product(ada, 'Tidepool');
});

describe('shipping now', () => {
  const texts = async () =>
    (await allPages(server.visitor.listShipEvents)).map(({ text }) => text);

  it('announces a new update just as the feed shows it', async () => {
    const publish = jest.spyOn(server.context.live, 'publish');
    await ship(server, tidepool, ' Added\nwebhooks ');

    const { items } = await server.visitor.listShipEvents();
    expect(items).toMatchObject([
      { text: 'Added webhooks', product: { name: 'Tidepool' } },
    ]);
    expect(publish.mock.calls).toEqual([['ship.new', items[0]]]);
  });

  it('pages from the newest', async () => {
    const expected = [];
    for (let index = 0; index < 22; index++) {
      expected.unshift((await ship(server, tidepool, `v${index}`)).text);
    }
    expect(await texts()).toEqual(expected);
  });

  it('lets only the product’s owner post, edit or remove', async () => {
    const { context } = server;
    const { id } = await ship(server, tidepool);
    const bo = await server.member('Bo');
    const asBo = { productId: tidepool.id, userId: bo.id };
    const throughOwnProduct = asOwner(await server.product(bo, 'Pollen'));
    const change = { text: 'Added themes' };
    const forbidden = { code: 'forbidden' };

    await expect(
      ship(server, { id: tidepool.id, ownerId: bo.id }),
    ).rejects.toMatchObject(forbidden);
    await expect(
      editShipUpdate(context, asBo, id, change),
    ).rejects.toMatchObject(forbidden);
    await expect(listOwnShipUpdates(context, asBo)).rejects.toMatchObject(
      forbidden,
    );
    await expect(
      removeShipUpdate(context, throughOwnProduct, id),
    ).rejects.toMatchObject({ code: 'not_found' });

    await editShipUpdate(context, asOwner(tidepool), id, change);
    expect(await texts()).toEqual(['Added themes']);
    await removeShipUpdate(context, asOwner(tidepool), id);
    expect(await texts()).toEqual([]);
  });

  it('shows a hidden update only to its owner', async () => {
    await setHidden(server, 'ship_events', await ship(server, tidepool));

    expect(await texts()).toEqual([]);
    expect(
      (await listOwnShipUpdates(server.context, asOwner(tidepool))).items,
    ).toMatchObject([{ hidden: true }]);
  });

  it('neither shows nor takes updates of a hidden product', async () => {
    await ship(server, tidepool);
    await setHidden(server, 'products', tidepool);

    expect(await texts()).toEqual([]);
    await expect(ship(server, tidepool)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('milestones', () => {
  const reached = async () =>
    (await server.visitor.listMilestones()).items.map(
      ({ product, threshold }) => [product.name, threshold],
    );

  beforeEach(async () => {
    await verifyRevenue(server, tidepool, {
      mrr: [150_000, 200_000, 1_200_000],
    });
    await verifyRevenue(server, await server.product(ada, 'Pollen'), {
      mrr: [50_000, 100_000, 110_000],
    });
  });

  it('come newest first', async () => {
    expect(await reached()).toEqual([
      ['Tidepool', 10_000],
      ['Pollen', 1_000],
      ['Tidepool', 1_000],
    ]);
  });

  it('leave out a hidden product', async () => {
    await setHidden(server, 'products', tidepool);
    expect(await reached()).toEqual([['Pollen', 1_000]]);
  });

  it('go when the revenue is no longer verified', async () => {
    server.clock.set('2026-03-25T12:00:00Z');
    await server.runJobs();
    expect(await reached()).toEqual([]);
  });
});
