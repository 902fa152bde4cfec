import { max } from 'date-fns';
import { inventHistory } from '../../standIns/billingSource/history';
import { loadRevenue } from '../../standIns/billingSource/loadRevenue';
import { LOGINS } from '../content/people';
import { PRODUCTS } from '../content/products';
import { centsOf, entriesOf, type Scene } from '../stage';

export const addRevenue = async (scene: Scene): Promise<void> => {
  const { context, now } = scene;
  for (const [account, product] of entriesOf(scene.products)) {
    const { billing, age, founder } = PRODUCTS[account];
    if (!billing) {
      continue;
    }
    const { mrr, cost = 0, ...business } = billing;
    const events = inventHistory(
      {
        ...business,
        account,
        months: age,
        mrrCents: centsOf(mrr),
        cloudCostCents: centsOf(cost),
      },
      now,
    );

    // A milestone is announced when it is heard of, so the sample founder's
    // source first syncs at the sale that passed it.
    const sales = events.filter(({ type }) => type === 'subscription.changed');
    const heardEarly = founder === LOGINS.founder.name ? sales : [];
    if (heardEarly.length > 0) {
      scene.travelTo(max(heardEarly.map(({ timestamp }) => timestamp)));
      await loadRevenue(context, product.id, account, heardEarly);
    }

    scene.travelTo(now);
    const rest = events.filter(event => !heardEarly.includes(event));
    await loadRevenue(context, product.id, account, rest);
    await product.reload();
  }
};
