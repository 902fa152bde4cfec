import fc from 'fast-check';
import { costOf, playSource, subscribed, synced } from '../support/revenue';
import { refreshRevenue } from '../../services/revenue/refresh';
import { serverForEachTest, START_OF_TEST as NOW } from '../support/server';

const server = serverForEachTest();
const source = playSource(server);

// Few moments, so that events often share one.
const MOMENTS = [
  '2025-11-20T00:00:00.000Z',
  '2025-12-31T23:59:59.999Z',
  '2026-01-01T00:00:00.000Z',
  '2026-02-10T00:00:00.000Z',
  NOW,
  '2026-05-01T00:00:00.000Z',
];
const MONTH_ENDS = [
  ...['2025-11-30', '2025-12-31', '2026-01-31', '2026-02-28'].map(
    day => `${day}T23:59:59.999Z`,
  ),
  NOW,
];

const moment = fc.constantFrom(...MOMENTS);
const maybe = value => fc.option(value, { nil: undefined, freq: 2 });
const amount = fc.constantFrom(2_000, 40_000, 70_000, 960_000);

const subscriptionEvent = fc
  .tuple(
    fc.constantFrom('a', 'b', 'c'),
    moment,
    amount,
    fc.record({
      status: fc.constantFrom('active', 'past_due', 'canceled'),
      discount: maybe(
        fc.record({ percentOff: fc.constant(50), until: maybe(moment) }),
      ),
      endsAt: maybe(moment),
    }),
  )
  .map(terms => subscribed(...terms));
const costEvent = fc
  .tuple(fc.constantFrom('2026-01', '2026-02'), moment, amount)
  .map(terms => costOf(...terms));

const deliveries = fc
  .array(fc.oneof({ arbitrary: subscriptionEvent, weight: 4 }, costEvent), {
    minLength: 5,
    maxLength: 9,
  })
  .chain(events => {
    const once = events.map((event, index) => ({ event, id: `evt-${index}` }));
    const twice = [...once, ...once];
    return fc.tuple(
      fc.constant(once),
      fc.shuffledSubarray(twice, { minLength: twice.length }),
    );
  });

/** The rule read plainly: each subscription's newest state at that moment. */
const expectedMrr = (once, when) => {
  const states = new Map(
    once
      .map(({ event }) => event)
      .filter(
        ({ type, timestamp }) => type !== 'cost.reported' && timestamp <= when,
      )
      .sort((one, other) => one.timestamp.localeCompare(other.timestamp))
      .map(({ data }) => [data.subscription, data]),
  );
  const runs = until => !until || when < until;
  return [...states.values()]
    .filter(({ status, endsAt }) => status !== 'canceled' && runs(endsAt))
    .map(
      ({ items, discount }) =>
        items[0].unitAmount / (discount && runs(discount.until) ? 2 : 1),
    )
    .reduce((sum, cents) => sum + cents, 0);
};

let founders = 0;
const figuresAfter = async play => {
  const founder = await server.member(`Founder ${++founders}`);
  const product = await server.product(founder, 'Tidepool');
  const account = `acct-${product.id}`;
  const refresh = () =>
    refreshRevenue(server.context, { productId: product.id });
  await source.link(product, account);
  await source.send(synced(NOW, account));

  await play(async ({ event, id }) => {
    const reply = await source.send(
      { ...event, data: { ...event.data, account } },
      id,
    );
    expect(reply.status).toBe(200);
  }, refresh);
  await refresh();

  const page = await server.visitor.getProduct({ id: product.id });
  return {
    mrr: page.verifiedMrr,
    history: page.mrrHistory.map(({ mrrCents }) => mrrCents),
    growth: page.mrrGrowthPct,
    cost: page.cloudCostMonthly,
    milestones: page.timeline.map(({ date, text }) => date + text),
    knots: await server.sql('select knots from users where id = $1', [
      founder.id,
    ]),
  };
};

it('gives the same right figures for any order, repetition or overlap of events', async () => {
  await fc.assert(
    fc.asyncProperty(deliveries, async ([once, jumbled]) => {
      const inOrder = await figuresAfter(async send => {
        for (const delivery of once) {
          await send(delivery);
        }
      });
      const watchedAllAlong = await figuresAfter(async (send, refresh) => {
        for (const delivery of jumbled) {
          await send(delivery).then(refresh);
        }
      });
      const allAtOnce = await figuresAfter((send, refresh) =>
        Promise.all(jumbled.map(delivery => send(delivery).then(refresh))),
      );

      const closing = MONTH_ENDS.map(end => expectedMrr(once, end));
      expect(inOrder).toMatchObject({
        mrr: closing.at(-1),
        history: closing.filter((_, index) =>
          closing.slice(0, index + 1).some(Boolean),
        ),
      });
      expect(watchedAllAlong).toEqual(inOrder);
      expect(allAtOnce).toEqual(inOrder);
    }),
    { seed: 7, numRuns: 20, endOnFailure: true },
  );
});
