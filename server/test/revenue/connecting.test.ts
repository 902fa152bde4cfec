import { linkBillingAccount } from '../../services/revenue/accounts';
import {
  beginConnecting,
  finishConnecting,
} from '../../services/revenue/connecting';
import {
  disconnect,
  listConnections,
} from '../../services/revenue/connections';
import {
  ACCOUNT,
  playSource,
  subscribed,
  synced,
  TEST_SOURCE,
  unlinked,
} from '../support/revenue';
import { serverForEachTest, START_OF_TEST as NOW } from '../support/server';

const server = serverForEachTest();
const { deliver, link, send } = playSource(server);

let ada;
let product;
beforeEach(async () => {
  ada = await server.member('Ada');
  product = await server.product(ada, 'Tidepool');
});

const page = () => server.visitor.getProduct({ id: product.id });
const connections = () => listConnections(server.context, ada.id);
const parameter = (url, name) => new URL(url).searchParams.get(name);

const begin = ({ caller } = ada) =>
  beginConnecting(server.context, caller, {
    productId: product.id,
    sourceId: TEST_SOURCE.id,
  });
const approve = (connectUrl, webhookId?) =>
  send(
    {
      type: 'account.linked',
      timestamp: NOW,
      data: { account: ACCOUNT, linkToken: parameter(connectUrl, 'linkToken') },
    },
    webhookId,
  );
const comeBack = ({ body }, { caller } = ada) =>
  finishConnecting(server.context, caller, parameter(body.returnUrl, 'token'));

describe('connecting a source', () => {
  it('goes to the source and back, and then follows what the source says', async () => {
    const connectUrl = await begin();
    expect(connectUrl).toContain(`${TEST_SOURCE.connectUrl}?linkToken=`);
    const reply = await approve(connectUrl);
    expect(reply.body.returnUrl).toContain(
      `${server.url}/settings/revenue/return?token=`,
    );

    await comeBack(reply);
    expect(await connections()).toMatchObject([
      {
        productName: 'Tidepool',
        sourceName: 'Tillwright',
        state: 'waiting',
        lastHeardAt: null,
      },
    ]);
    expect((await page()).completeness).toBe(17);

    await deliver(synced(NOW));
    expect(await connections()).toMatchObject([
      { state: 'counting', lastHeardAt: new Date(NOW) },
    ]);

    server.clock.advance({ days: 7 });
    expect(await connections()).toMatchObject([{ state: 'silent' }]);
  });

  it('is begun only by the owner, within ten minutes of proving who they are', async () => {
    await expect(begin(await server.member('Bo'))).rejects.toMatchObject({
      code: 'forbidden',
    });

    server.clock.advance({ minutes: 10 });
    await expect(begin()).rejects.toMatchObject({
      code: 'confirmation_needed',
    });
  });

  it('links nothing when the address was forwarded to someone else', async () => {
    const reply = await approve(await begin());

    await expect(
      comeBack(reply, await server.member('Bo')),
    ).rejects.toMatchObject({ code: 'forbidden' });
    expect((await send(subscribed('a', NOW, 100))).status).toBe(404);
  });

  it('can’t be finished with the link token alone', async () => {
    const connectUrl = await begin();
    await approve(connectUrl);

    await expect(
      finishConnecting(
        server.context,
        ada.caller,
        parameter(connectUrl, 'linkToken'),
      ),
    ).rejects.toMatchObject({ code: 'expired' });
  });

  it('takes a link token once, though that one event may be repeated', async () => {
    const connectUrl = await begin();
    const reply = await approve(connectUrl, 'first');
    expect(await approve(connectUrl, 'second')).toMatchObject({
      status: 400,
      body: { field: 'data.linkToken' },
    });

    server.clock.advance({ days: 1 });
    await server.runJobs();
    expect(await approve(connectUrl, 'first')).toEqual(reply);
  });

  it('allows fifteen minutes for each step', async () => {
    const unused = await begin();
    const reply = await approve(await begin());
    server.clock.advance({ minutes: 15 });

    expect((await approve(unused)).status).toBe(400);
    await expect(comeBack(reply)).rejects.toMatchObject({ code: 'expired' });
  });

  it('ignores a sync or an unlinking that was delayed from before the link', async () => {
    await comeBack(await approve(await begin()));
    await deliver(synced('2026-03-13'), unlinked('2026-03-13'));

    expect(await connections()).toMatchObject([{ state: 'waiting' }]);
  });
});

describe('disconnecting', () => {
  it('is the owner’s to do, hides revenue at once, and isn’t undone by Back', async () => {
    const reply = await approve(await begin());
    await comeBack(reply);
    await deliver(subscribed('a', NOW, 100), synced(NOW));
    const [{ id }] = await connections();
    const bo = await server.member('Bo');
    await expect(disconnect(server.context, bo.id, id)).rejects.toMatchObject({
      code: 'not_found',
    });

    await disconnect(server.context, ada.id, id);
    await comeBack(reply);

    expect(await page()).toMatchObject({ verifiedMrr: null, completeness: 0 });
    expect(await connections()).toEqual([]);
    expect((await send(unlinked(NOW))).status).toBe(200);
  });
});

describe('linking an account', () => {
  it('again to the same product changes nothing', async () => {
    await link(product);
    await deliver(subscribed('a', NOW, 100), synced(NOW));
    const before = await connections();
    await link(product);

    expect(await connections()).toEqual(before);
  });

  it('is refused for an unknown source', async () => {
    await expect(
      linkBillingAccount(server.context, {
        productId: product.id,
        sourceId: 'nobody',
        account: ACCOUNT,
      }),
    ).rejects.toHaveProperty('details.faults.sourceId');
  });

  it('succeeds for only one of two products that ask at once', async () => {
    const rival = await server.product(await server.member('Bo'), 'Rockpool');
    const outcomes = await Promise.allSettled([link(product), link(rival)]);

    expect(
      outcomes.flatMap(({ reason }) =>
        reason ? Object.keys(reason.details.faults) : [],
      ),
    ).toEqual(['account']);
  });
});
