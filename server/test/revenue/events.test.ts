import {
  eventsUrl,
  signedHeaders,
  sourceSettings,
} from '@knotyard/dev/standIns/billingSource/sender';
import { statement } from '../../db/statement';
import { deleteListing } from '../../services/listings/listings';
import { asOwner } from '../support/builders';
import { raceWithTransaction } from '../support/concurrency';
import {
  ACCOUNT,
  costOf,
  item,
  linkedProductForEachTest,
  playSource,
  subscribed,
  synced,
  TEST_SOURCE,
  unlinked,
} from '../support/revenue';
import { serverForEachTest, START_OF_TEST as NOW } from '../support/server';

const OTHER_SOURCE = {
  ...sourceSettings('https://other.example'),
  id: 'other',
};

const server = serverForEachTest(() => ({
  BILLING_SOURCES: JSON.stringify([TEST_SOURCE, OTHER_SOURCE]),
}));
const scene = linkedProductForEachTest(server);
const { deliver, send } = scene;

const mrr = async () => {
  await server.runJobs();
  return (await scene.page()).verifiedMrr;
};

describe('a request', () => {
  const BODY = JSON.stringify(synced(NOW), null, 2);
  const sign = (body, sentAt?) =>
    signedHeaders(TEST_SOURCE.secret, 'id-1', body, sentAt);
  const post = async (body, headers = sign(body), sourceId = TEST_SOURCE.id) =>
    (
      await fetch(eventsUrl(server.url, sourceId), {
        method: 'POST',
        headers,
        body,
      })
    ).status;

  it('is checked over its exact bytes', async () => {
    expect(await post(BODY)).toBe(200);
    expect(await mrr()).toBe(0);
  });

  it.each([
    ['no signature', () => ({})],
    ['another body’s signature', () => sign(JSON.stringify(synced(NOW)))],
    ['another id’s signature', () => ({ ...sign(BODY), 'webhook-id': 'id-2' })],
    [
      'another source’s signature',
      () => signedHeaders(OTHER_SOURCE.secret, 'id-1', BODY),
    ],
    ['an old signature', () => sign(BODY, new Date(Date.now() - 600_000))],
  ])('with %s is refused', async (_, headers) => {
    expect(await post(BODY, headers())).toBe(401);
    expect(await mrr()).toBeNull();
  });

  it('is refused when it is not JSON, too large or for an unknown source', async () => {
    expect(await post('{"type":')).toBe(400);
    expect(await post('')).toBe(400);
    expect(await post(' '.repeat(70_000))).toBe(413);
    expect(await post(BODY, sign(BODY), 'nobody')).toBe(404);
  });
});

describe('an event', () => {
  const changed = data => subscribed('a', NOW, 100, data);

  it.each([
    ['type', { ...synced(NOW), type: 'invoice.paid' }],
    ['timestamp', { ...synced(NOW), timestamp: '2026-02-30T00:00:00Z' }],
    ['data.subscription', changed({ subscription: 'a\0b' })],
    ['data.status', changed({ status: 'lapsed' })],
    ['data.currency', changed({ currency: 'ABC', usdRate: 1 })],
    ['data.usdRate', changed({ currency: 'EUR' })],
    ['data.items.0.unitAmount', changed({ items: [item(9.99)] })],
    ['data.items.0.interval', changed({ items: [item(100, 'once')] })],
    ['data.items', changed({ items: [item(9e15, 'day', { quantity: 9e15 })] })],
    ['data.discount', changed({ discount: { percentOff: 5, amountOff: 5 } })],
    ['data.discount.percentOff', changed({ discount: { percentOff: 101 } })],
    ['data.month', costOf('2026-13', NOW, 100)],
    [
      'data.amount',
      costOf('2026-02', NOW, 1, { currency: 'EUR', usdRate: 1e300 }),
    ],
  ])('with a bad %s is refused by name', async (field, event) => {
    expect(await send(event)).toMatchObject({
      status: 400,
      body: { field, error: expect.stringContaining(field) },
    });
  });

  it('reaches only an account that is linked, at its own source', async () => {
    expect((await send(synced(NOW, 'stranger'))).status).toBe(404);
    expect((await send(changed({ account: 'stranger' }))).status).toBe(404);
    expect(
      (await playSource(server, OTHER_SOURCE).send(changed())).status,
    ).toBe(404);

    await send(changed(), 'stored');
    await deliver(unlinked(NOW));
    expect((await send(changed(), 'new')).status).toBe(404);
    expect((await send(synced(NOW))).status).toBe(404);
    expect((await send(changed(), 'stored')).status).toBe(200);
  });

  it('stands over another of its timestamp if its id is the greater', async () => {
    await send(subscribed('a', NOW, 300), 'evt-a');
    await send(subscribed('a', NOW, 100), 'evt-B');
    await send(synced(NOW));

    expect(await mrr()).toBe(300);
  });

  it('is ordered by microseconds before ids', async () => {
    const at = (fraction, cents) => ({
      ...subscribed('a', NOW, cents),
      timestamp: `2026-03-01T00:00:00.${fraction}Z`,
    });
    await send(at('000001', 100), 'z');
    await send(at('000002', 200), 'a');
    await send(synced(NOW));

    expect(await mrr()).toBe(200);
  });

  it('repeated from an earlier link neither syncs nor unlinks the new one', async () => {
    await send(synced(NOW), 'first-sync');
    await send(unlinked(NOW), 'first-unlink');
    await scene.link(scene.product);

    expect((await send(synced(NOW), 'first-sync')).status).toBe(200);
    expect(await mrr()).toBeNull();

    await send(synced(NOW));
    expect((await send(unlinked(NOW), 'first-unlink')).status).toBe(200);
    expect(await mrr()).toBe(0);
  });

  it('that races with a new link is refused, and applied on its retry', async () => {
    await deliver(unlinked(NOW));
    const sendSync = () => send(synced(NOW), 'sync');
    const linkAndBlockEvents = async () => {
      await scene.link(scene.product);
      await server.context.db.query(statement('lock table billing_events'), {});
    };

    const { status } = await raceWithTransaction(
      server,
      linkAndBlockEvents,
      sendSync,
    );
    await sendSync();

    expect({ status, mrr: await mrr() }).toEqual({ status: 409, mrr: 0 });
  });
});

describe('billing data', () => {
  const remains = () =>
    server.sql(`
      select billing_accounts::text from billing_accounts
      union all select billing_events::text from billing_events
      union all select mrr_points::text from mrr_points
      union all select account_hash from milestone_backers where account_hash like '%${ACCOUNT}%'`);

  beforeEach(() => deliver(subscribed('a', NOW, 200_000), synced(NOW)));

  it('goes with its product', async () => {
    expect(await remains()).toHaveLength(4);
    await deleteListing(server.context, asOwner(scene.product));

    expect(await remains()).toEqual([]);
  });

  it('of an unlinked account goes with its founder', async () => {
    await deliver(unlinked(NOW));
    await server.sql('delete from users');

    expect(await remains()).toEqual([]);
  });
});
