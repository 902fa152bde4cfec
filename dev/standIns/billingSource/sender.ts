import { randomBytes, randomUUID } from 'node:crypto';
import {
  billingEndpoint,
  type BillingEvent,
} from '@knotyard/contract/api/billing';
import { API_ROOT } from '@knotyard/contract/endpoint';
import type { BillingSourceSettings } from '@knotyard/server/config/settings';
import { Webhook } from 'standardwebhooks';

export const SOURCE_ID = 'tillwright';
export const SOURCE_NAME = 'Tillwright';

/** The stand-in's entry for `BILLING_SOURCES`, with a new secret. */
export const sourceSettings = (connectUrl: string): BillingSourceSettings => ({
  id: SOURCE_ID,
  name: SOURCE_NAME,
  connectUrl,
  secret: `whsec_${randomBytes(32).toString('base64')}`,
});

export interface Reply {
  status: number;
  body: { returnUrl?: string; error?: string };
}

export type Sender = (
  event: BillingEvent,
  webhookId?: string,
) => Promise<Reply>;

export const eventsUrl = (serverUrl: string, sourceId: string): string =>
  serverUrl + API_ROOT + billingEndpoint.path.replace('{sourceId}', sourceId);

/** `sentAt` is checked against real time, whatever the server's clock says. */
export const signedHeaders = (
  secret: string,
  webhookId: string,
  body: string,
  sentAt = new Date(),
): Record<string, string> => ({
  'content-type': 'application/json',
  'webhook-id': webhookId,
  'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
  'webhook-signature': new Webhook(secret).sign(webhookId, sentAt, body),
});

export const createSender =
  (serverUrl: string, { id, secret }: BillingSourceSettings): Sender =>
  async (event, webhookId = randomUUID()) => {
    const body = JSON.stringify(event);
    const response = await fetch(eventsUrl(serverUrl, id), {
      method: 'POST',
      headers: signedHeaders(secret, webhookId, body),
      body,
    });
    const answer = (await response.json()) as Reply['body'];
    return { status: response.status, body: answer };
  };
