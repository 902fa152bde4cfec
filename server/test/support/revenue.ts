import { monthOf, shiftMonth, startOf } from '@knotyard/contract/calendar';
import { loadRevenue } from '@knotyard/dev/standIns/billingSource/loadRevenue';
import {
  createSender,
  sourceSettings,
} from '@knotyard/dev/standIns/billingSource/sender';
import { linkBillingAccount } from '../../services/revenue/accounts';

/** Registered on every server of `serverForEachTest`. */
export const TEST_SOURCE = sourceSettings('https://billing.example/connect');

export const ACCOUNT = 'acct-1';

export const item = (unitAmount, interval = 'month', fields = {}) => ({
  unitAmount,
  quantity: 1,
  interval,
  intervalCount: 1,
  ...fields,
});

const eventOf = (type, when, data) => ({
  type,
  timestamp: new Date(when).toISOString(),
  data: { account: ACCOUNT, ...data },
});

/** An active subscription at `cents` a month, unless `data` says otherwise. */
export const subscribed = (subscription, when, cents, data = {}) =>
  eventOf('subscription.changed', when, {
    subscription,
    status: 'active',
    currency: 'USD',
    items: [item(cents)],
    ...data,
  });

export const costOf = (month, when, amount, data = {}) =>
  eventOf('cost.reported', when, { month, amount, currency: 'USD', ...data });

export const synced = (when, account = ACCOUNT) =>
  eventOf('account.synced', when, { account });

export const unlinked = (when, account = ACCOUNT) =>
  eventOf('account.unlinked', when, { account });

/** Plays a billing source against a test server, over HTTP. */
export const playSource = (server, source = TEST_SOURCE) => {
  const send = (event, webhookId?) =>
    createSender(server.url, source)(event, webhookId);
  return {
    send,
    link: (product, account = ACCOUNT) =>
      linkBillingAccount(server.context, {
        productId: product.id,
        sourceId: source.id,
        account,
      }),
    /** Sends events that must be accepted, then lets the figures follow. */
    deliver: async (...events) => {
      for (const event of events) {
        const { status, body } = await send(event);
        if (status !== 200) {
          throw new Error(`${event.type}: ${status} ${body.error}`);
        }
      }
      await server.runJobs();
    },
  };
};

/**
 * Makes a product verified at once, milestones and all. `mrr` is cents: one
 * figure from now on, or one for each month up to this one. Call it again to
 * change the figures, or to stay verified after the clock has moved a week.
 */
export const verifyRevenue = async (
  { context },
  product,
  { mrr = [], cloudCost } = {},
) => {
  const account = `acct-of-${product.id}`;
  const now = context.clock();
  const month = monthOf(now);
  const changes = Array.isArray(mrr)
    ? mrr.map((cents, index) => [
        startOf(shiftMonth(month, index + 1 - mrr.length)),
        cents,
      ])
    : [[now, mrr]];
  await loadRevenue(context, product.id, account, [
    ...changes.map(([when, cents]) =>
      subscribed('all', when, cents, { account }),
    ),
    ...(cloudCost === undefined
      ? []
      : [costOf(month, now, cloudCost, { account })]),
  ]);
  return product.reload();
};

/** Gives each test Ada's product Tidepool, with `ACCOUNT` linked to it. */
export const linkedProductForEachTest = server => {
  const scene = {
    ...playSource(server),
    page: (product = scene.product) =>
      server.visitor.getProduct({ id: product.id }),
    /** Moves the clock, with the source still syncing. */
    reach: when => {
      server.clock.set(when);
      return scene.deliver(synced(when));
    },
  };
  beforeEach(async () => {
    scene.ada = await server.member('Ada');
    scene.product = await server.product(scene.ada, 'Tidepool');
    await scene.link(scene.product);
  });
  return scene;
};
