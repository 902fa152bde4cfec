import type { BillingEvent, MoneyEvent } from '@knotyard/contract/api/billing';
import {
  type AccountRef,
  type EventRow,
  insertEvents,
  type Storing,
} from '../../db/queries/billing';
import type { Context } from '../context';
import { queueThrottledJob } from '../jobQueue';
import { found } from '../refusal';
import { costInCents, monthlyCents } from './amounts';

/** An event, with the `webhook-id` that its source gave it. */
export type Delivery<Event = BillingEvent> = Event & { webhookId: string };

type Receipt = Delivery<Omit<BillingEvent, 'data'>>;

const receiptRow = ({ webhookId, type, timestamp }: Receipt): EventRow => ({
  webhook_id: webhookId,
  type,
  effective_at: timestamp,
});

const figuresIn = ({ type, data }: MoneyEvent): Partial<EventRow> =>
  type === 'cost.reported'
    ? { subject: data.month, monthly_cents: costInCents(data) }
    : {
        subject: data.subscription,
        monthly_cents: monthlyCents({ ...data, discount: null }),
        discounted_cents: monthlyCents(data),
        discount_until: data.discount?.until,
        ends_at: data.endsAt,
      };

// Rows are only ever added, so neither order nor repetition can matter.
const store = async (
  { db }: Context,
  { sourceId, account }: AccountRef,
  rows: EventRow[],
): Promise<Storing> => {
  const [storing] = await db.query(insertEvents, {
    sourceId,
    account,
    rows: JSON.stringify(rows),
  });
  return found(storing, 'billing account');
};

/** Notes an account event, so that a repeat of it is known for one. */
export const storeReceipt = (
  context: Context,
  account: AccountRef,
  receipt: Receipt,
): Promise<Storing> => store(context, account, [receiptRow(receipt)]);

/**
 * Needs no transaction, which keeps a backfill quick: if the refresh isn't
 * queued the source gets no 2xx, and its repeat queues one.
 */
export const storeMoneyEvents = async (
  context: Context,
  account: AccountRef,
  events: Delivery<MoneyEvent>[],
): Promise<void> => {
  const rows = events.map(event => ({
    ...receiptRow(event),
    ...figuresIn(event),
    reported: event.data,
  }));
  const { productId, isSynced } = await store(context, account, rows);
  // A backfill changes no figure until its account.synced, which queues a refresh.
  if (productId && isSynced) {
    await queueThrottledJob(context, 'refreshRevenue', { productId });
  }
};
