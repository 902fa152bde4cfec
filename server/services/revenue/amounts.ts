import type {
  InCurrency,
  ReportedCost,
  SubscriptionItem,
  SubscriptionState,
} from '@knotyard/contract/api/billing';
import Big from 'big.js';
import { minorUnitDigits } from '../currency';
import { refuseField } from '../refusal';

const MAX_MONTHLY_CENTS = 1_000_000_000 * 100;

const PAYING: SubscriptionState['status'][] = ['active', 'past_due'];

const IN_A_YEAR = { day: 365, week: 52, month: 12, year: 1 };

// Sums and products are exact, so the one division is the only rounding.
const Rounding = Big();
Rounding.DP = 0;
Rounding.RM = Big.roundHalfUp;

/** `minorUnits / divisor` of a currency, to the nearest US cent. */
const toUsCents = (
  { currency, usdRate }: InCurrency,
  minorUnits: Big,
  divisor = Big(1),
): Big =>
  Rounding(minorUnits)
    .times(currency !== 'USD' && usdRate ? usdRate : 1)
    .times(100)
    .div(divisor.times(10 ** minorUnitDigits(currency)));

const plausible = (usCents: Big, field: string): number => {
  if (usCents.gt(MAX_MONTHLY_CENTS)) {
    throw refuseField(field, 'This comes to over a billion dollars a month.');
  }
  return usCents.toNumber();
};

export const costInCents = (cost: ReportedCost): number =>
  plausible(toUsCents(cost, Big(cost.amount)), 'data.amount');

/** What a subscription adds to MRR while its discount, if any, runs. */
export const monthlyCents = (subscription: SubscriptionState): number => {
  const { status, items, discount } = subscription;
  if (!PAYING.includes(status) || items.length === 0) {
    return 0;
  }

  // Over this many years, each item is billed a whole number of times.
  const years = items.reduce(
    (product, { intervalCount }) => product.times(intervalCount),
    Big(1),
  );
  const timesBilled = ({ interval, intervalCount }: SubscriptionItem): Big =>
    years.div(intervalCount).times(IN_A_YEAR[interval]);

  const charged = items
    .map(item => timesBilled(item).times(item.unitAmount).times(item.quantity))
    .reduce((sum, amount) => sum.plus(amount));
  const billingPeriods = items
    .map(timesBilled)
    .reduce((most, times) => (times.gt(most) ? times : most));
  const paid = charged
    .minus(charged.times(discount?.percentOff ?? 0).times('0.01'))
    .minus(billingPeriods.times(discount?.amountOff ?? 0));

  const months = years.times(IN_A_YEAR.month);
  return paid.gt(0)
    ? plausible(toUsCents(subscription, paid, months), 'data.items')
    : 0;
};
