import { z } from 'zod';
import { cents, count, instant, month, opaque } from '../fields';

const MAX_ITEMS = 100;
const MAX_INTERVAL_COUNT = 10_000;

/** A source's own name for an account, a subscription or an event. */
export const billingId = opaque(255);

// In UTC, and cut to the microsecond: rounding could carry it into a new month.
const moment = instant.transform(text => {
  const microseconds = /\.\d{3}(\d{1,3})/.exec(text)?.[1] ?? '';
  return new Date(text).toISOString().replace('Z', `${microseconds}Z`);
});

const ofAccount = z.object({ account: billingId });

const inCurrency = ofAccount
  .extend({
    currency: z.string().length(3).toUpperCase().describe('An ISO 4217 code'),
    usdRate: z
      .number()
      .positive()
      .nullish()
      .describe('Dollars for one major unit'),
  })
  .refine(({ currency, usdRate }) => currency === 'USD' || usdRate, {
    path: ['usdRate'],
    error: 'Give a rate for any currency but USD.',
  });
export type InCurrency = z.infer<typeof inCurrency>;

const subscriptionItem = z.object({
  unitAmount: cents,
  quantity: count,
  interval: z.enum(['day', 'week', 'month', 'year']),
  intervalCount: z.int().min(1).max(MAX_INTERVAL_COUNT),
});
export type SubscriptionItem = z.infer<typeof subscriptionItem>;

const discount = z
  .object({
    percentOff: z.number().min(0).max(100).nullish(),
    amountOff: cents.nullish().describe('Off each billing period'),
    until: moment.nullish(),
  })
  .refine(
    ({ percentOff, amountOff }) =>
      (typeof percentOff === 'number') !== (typeof amountOff === 'number'),
    'Give either percentOff or amountOff.',
  );

const subscriptionState = inCurrency.safeExtend({
  subscription: billingId,
  status: z.enum([
    'active',
    'past_due',
    'trialing',
    'paused',
    'unpaid',
    'canceled',
  ]),
  items: z.array(subscriptionItem).max(MAX_ITEMS),
  discount: discount.nullish(),
  endsAt: moment.nullish(),
});
export type SubscriptionState = z.infer<typeof subscriptionState>;

const reportedCost = inCurrency.safeExtend({ month, amount: cents });
export type ReportedCost = z.infer<typeof reportedCost>;

const event = <Type extends string, Data extends z.ZodType>(
  type: Type,
  data: Data,
) =>
  z.object({
    type: z.literal(type),
    timestamp: moment.describe('When the change took effect'),
    data,
  });

export const billingEvent = z.discriminatedUnion('type', [
  event('account.linked', ofAccount.extend({ linkToken: opaque(200) })),
  event('account.synced', ofAccount),
  event('account.unlinked', ofAccount),
  event('subscription.changed', subscriptionState),
  event('cost.reported', reportedCost),
]);
export type BillingEvent = z.infer<typeof billingEvent>;

export type BillingEventOf<Type extends BillingEvent['type']> = Extract<
  BillingEvent,
  { type: Type }
>;

/** The events that figures are worked out from. */
export type MoneyEvent = BillingEventOf<
  'subscription.changed' | 'cost.reported'
>;

/** Not among the app's `endpoints`: a source signs it, and holds no token. */
export const billingEndpoint = {
  method: 'POST',
  path: '/billing/{sourceId}/events',
  summary: 'An event from a billing source, signed as Standard Webhooks says',
  headers: z.object({
    'webhook-id': billingId,
    'webhook-timestamp': z.string(),
    'webhook-signature': z.string(),
  }),
  body: billingEvent,
  answer: z.object({
    returnUrl: z.url().optional().describe('Only for `account.linked`'),
  }),
} as const;
export type BillingAnswer = z.infer<typeof billingEndpoint.answer>;
