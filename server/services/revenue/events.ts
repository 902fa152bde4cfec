import {
  type BillingAnswer,
  billingEndpoint,
  billingEvent,
} from '@knotyard/contract/api/billing';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { enforceMaxDepth } from '../bodyLimits';
import type { Context } from '../context';
import { currencyCode } from '../currency';
import { found, parseInput, Refusal } from '../refusal';
import { applyAccountEvent } from './accounts';
import { acceptLinkedAccount } from './connecting';
import { type Delivery, storeMoneyEvents } from './ledger';
import { findSource } from './sources';

// The contract leaves the list of currencies out of the app.
const knownCurrency = z.object({
  data: z.object({ currency: currencyCode.optional() }),
});

const verify = (
  secret: string,
  headers: unknown,
  body: Buffer,
): { webhookId: string; payload: unknown } => {
  try {
    const signed = billingEndpoint.headers.parse(headers);
    const payload = new Webhook(secret).verify(body, signed);
    return { webhookId: signed['webhook-id'], payload };
  } catch (error) {
    // The body is parsed only once its signature holds.
    throw error instanceof SyntaxError
      ? new Refusal('invalid', 'The body isn’t JSON.')
      : new Refusal(
          'bad_signature',
          'The signature is missing, wrong or over five minutes old.',
        );
  }
};

/** The event in a request, if the source signed it and it is well formed. */
export const readSignedEvent = (
  context: Context,
  sourceId: string,
  headers: unknown,
  body: Buffer,
): Delivery => {
  const { secret } = found(findSource(context, sourceId), 'billing source');
  const { webhookId, payload } = verify(secret, headers, body);
  const event = parseInput(billingEvent, enforceMaxDepth(payload));
  parseInput(knownCurrency, event);
  return { ...event, webhookId };
};

export const receiveEvent = async (
  context: Context,
  sourceId: string,
  event: Delivery,
): Promise<BillingAnswer> => {
  const account = { sourceId, account: event.data.account };
  switch (event.type) {
    case 'account.linked':
      return acceptLinkedAccount(context, sourceId, event);
    case 'account.synced':
    case 'account.unlinked':
      await applyAccountEvent(context, account, event);
      return {};
    case 'subscription.changed':
    case 'cost.reported':
      await storeMoneyEvents(context, account, [event]);
      return {};
  }
};
