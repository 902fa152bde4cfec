import { randomUUID } from 'node:crypto';
import type { MoneyEvent } from '@knotyard/contract/api/billing';
import type { Context } from '@knotyard/server/services/context';
import { linkBillingAccount } from '@knotyard/server/services/revenue/accounts';
import { receiveEvent } from '@knotyard/server/services/revenue/events';
import { storeMoneyEvents } from '@knotyard/server/services/revenue/ledger';
import { refreshRevenue } from '@knotyard/server/services/revenue/refresh';
import { SOURCE_ID } from './sender';

// Rising, so that of two events with one timestamp the later-loaded one stands.
let loaded = 0;
const nextWebhookId = (): string =>
  `${String(loaded++).padStart(12, '0')}-${randomUUID()}`;

/** Links an account, backfills and syncs it, with no HTTP and no worker. */
export const loadRevenue = (
  context: Context,
  productId: string,
  account: string,
  events: MoneyEvent[],
): Promise<void> =>
  context.db.transaction(async () => {
    const ref = { sourceId: SOURCE_ID, account };
    await linkBillingAccount(context, { ...ref, productId });
    await storeMoneyEvents(
      context,
      ref,
      events.map(event => ({ ...event, webhookId: nextWebhookId() })),
    );
    await receiveEvent(context, SOURCE_ID, {
      webhookId: nextWebhookId(),
      type: 'account.synced',
      timestamp: context.clock().toISOString(),
      data: { account },
    });
    await refreshRevenue(context, { productId });
  });
