import { max } from 'date-fns';
import { inventHistory } from '../../standIns/billingSource/history';
import { loadRevenue } from '../../standIns/billingSource/loadRevenue';
import { LOGINS } from '../content/people';
import { PRODUCTS } from '../content/products';
import { toCents, getEntries, type SeedState } from '../seedContext';

export const addRevenue = async (seed: SeedState): Promise<void> => {
  const { context, now } = seed;
  for (const [account, product] of getEntries(seed.products)) {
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
        mrrCents: toCents(mrr),
        cloudCostCents: toCents(cost),
      },
      now,
    );

    // A milestone notification is dated at the sync that reveals it, so the
    // sample founder's source first syncs at its latest subscription event.
    const sales = events.filter(({ type }) => type === 'subscription.changed');
    const earlyEvents = founder === LOGINS.founder.name ? sales : [];
    if (earlyEvents.length > 0) {
      seed.setClock(max(earlyEvents.map(({ timestamp }) => timestamp)));
      await loadRevenue(context, product.id, account, earlyEvents);
    }

    seed.setClock(now);
    const rest = events.filter(event => !earlyEvents.includes(event));
    await loadRevenue(context, product.id, account, rest);
    await product.reload();
  }
};
