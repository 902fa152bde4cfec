import type {
  MoneyEvent,
  SubscriptionState,
} from '@knotyard/contract/api/billing';
import { monthOf, shiftMonth, startOf } from '@knotyard/contract/calendar';
import { minorUnitDigits } from '@knotyard/server/services/currency';
import { monthlyCents } from '@knotyard/server/services/revenue/amounts';
import { addDays } from 'date-fns/addDays';
import { seededRandom } from '../../seededRandom';

// MRR as a share of today's, from the first day (0) to today (1).
const CURVES = {
  steady: (age: number) => age,
  hockeyStick: (age: number) => 0.12 * age + 0.88 * age ** 5,
  plateau: (age: number) => Math.tanh(3 * age),
  declining: (age: number) => Math.min(2.6 * age, 2.4 - 1.4 * age),
  young: (age: number) => age ** 1.5,
};
export type Shape = keyof typeof CURVES;

const USD_RATES = { USD: 1, EUR: 1.08, GBP: 1.27, CAD: 0.73, JPY: 0.0067 };
type Currency = keyof typeof USD_RATES;

const PLAN_DOLLARS = [9, 19, 29, 49];
// Larger products sell more seats, not more subscriptions, to stay quick to load.
const CUSTOMERS = 45;

export interface Business {
  /** Also the seed: one account always gets the same history. */
  account: string;
  shape: Shape;
  /** Roughly where MRR stands now. */
  mrrCents: number;
  /** With the current one. Five if it is young, and otherwise 24. */
  months?: number;
  currency?: Currency;
  cloudCostCents?: number;
}

const newSubscription = (
  { account, mrrCents, currency = 'USD' }: Business,
  subscription: string,
  start: Date,
  random: () => number,
): SubscriptionState => {
  const dollars = PLAN_DOLLARS[Math.floor(random() * PLAN_DOLLARS.length)] ?? 0;
  const usdRate = USD_RATES[currency];
  const price = Math.round(dollars / usdRate) * 10 ** minorUnitDigits(currency);
  const seats = (mrrCents / CUSTOMERS / (dollars * 100)) * (0.4 + random());
  const isYearly = random() < 0.25;
  const until = addDays(start, 45).toISOString();
  return {
    account,
    subscription,
    status: 'active',
    currency,
    usdRate,
    items: [
      {
        unitAmount: isYearly ? price * 10 : price,
        quantity: Math.ceil(seats),
        interval: isYearly ? 'year' : 'month',
        intervalCount: 1,
      },
    ],
    discount: random() < 0.15 ? { percentOff: 20, until } : undefined,
  };
};

/** A made-up business's sign-ups, cancellations and cloud bill, up to `now`. */
export const inventHistory = (business: Business, now: Date): MoneyEvent[] => {
  const { account, shape, mrrCents, cloudCostCents } = business;
  const { months = shape === 'young' ? 5 : 24 } = business;
  const random = seededRandom(account);
  const opened = startOf(shiftMonth(monthOf(now), 1 - months)).getTime();

  const events: MoneyEvent[] = [];
  const customers: SubscriptionState[] = [];
  let mrr = 0;
  const listPrice = (state: SubscriptionState): number =>
    monthlyCents({ ...state, discount: null });

  const rounds = months * 2;
  for (let round = 1; round <= rounds; round++) {
    const age = (round - random() / 2) / rounds;
    const moment = new Date(opened + age * (now.getTime() - opened));
    const change = (data: SubscriptionState): void => {
      const timestamp = moment.toISOString();
      events.push({ type: 'subscription.changed', timestamp, data });
    };
    const target = mrrCents * CURVES[shape](age) * (0.98 + random() * 0.04);

    const afterChurn = Math.min(target, random() < 0.4 ? mrr - 1 : mrr);
    while (mrr > Math.max(afterChurn, 0)) {
      const leaver = Math.floor(random() * customers.length);
      for (const state of customers.splice(leaver, 1)) {
        mrr -= listPrice(state);
        change({ ...state, status: 'canceled' });
      }
    }
    while (mrr < target) {
      const name = `sub-${events.length}`;
      const state = newSubscription(business, name, moment, random);
      customers.push(state);
      mrr += listPrice(state);
      change(state);
    }
  }

  if (cloudCostCents) {
    const month = shiftMonth(monthOf(now), -1);
    events.push({
      type: 'cost.reported',
      timestamp: startOf(monthOf(now)).toISOString(),
      data: { account, month, amount: cloudCostCents, currency: 'USD' },
    });
  }
  return events;
};
