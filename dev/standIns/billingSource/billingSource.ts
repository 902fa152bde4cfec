import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import type { BillingEvent } from '@knotyard/contract/api/billing';
import type { BillingSourceSettings } from '@knotyard/server/config/settings';
import { milliseconds } from 'date-fns/milliseconds';
import express from 'express';
import { listen, stopListening } from '../../listen';
import { CHOICES, renderConnectPage } from './connectPage';
import { type Business, inventHistory } from './history';
import { createSender, type Sender, sourceSettings } from './sender';

const RETRY_MS = 250;
const MOST_TRIES = milliseconds({ minutes: 15 }) / RETRY_MS;

export interface BillingSource {
  settings: BillingSourceSettings;
  /** Signs and posts one event. */
  send: Sender;
  /** Resolves once every backfill that the connect page began is delivered. */
  settled(): Promise<unknown>;
  /** Sends the daily sync now. */
  syncAll(): Promise<void>;
  close(): Promise<void>;
}

interface BillingSourceOptions {
  serverUrl: string;
  clock: () => Date;
  /** Whom to sync each day. The stand-in keeps no records of its own. */
  linkedAccounts: () => Promise<{ account: string }[]>;
}

/** The other side of connecting revenue: a page, a backfill, a daily sync. */
export const startBillingSource = async ({
  serverUrl,
  clock,
  linkedAccounts,
}: BillingSourceOptions): Promise<BillingSource> => {
  const app = express();
  const httpServer = createServer(app);
  const settings = sourceSettings(`http://${await listen(httpServer)}/connect`);
  const send = createSender(serverUrl, settings);

  const running: Promise<void>[] = [];
  const inBackground = (work: Promise<void>): void => {
    running.push(work.catch(console.error));
  };

  const synced = (account: string): BillingEvent => ({
    type: 'account.synced',
    timestamp: clock().toISOString(),
    data: { account },
  });

  // The account is unknown to Knotyard until its founder arrives back there.
  const deliver = async (event: BillingEvent): Promise<boolean> => {
    const webhookId = randomUUID();
    for (let tries = 0; tries < MOST_TRIES && httpServer.listening; tries++) {
      if ((await send(event, webhookId)).status === 200) {
        return true;
      }
      await delay(RETRY_MS);
    }
    return false;
  };

  const backfill = async (business: Business): Promise<void> => {
    for (const event of inventHistory(business, clock())) {
      if (!(await deliver(event))) {
        return;
      }
    }
    await deliver(synced(business.account));
  };

  const syncAll = async (): Promise<void> => {
    for (const { account } of await linkedAccounts()) {
      await send(synced(account));
    }
  };
  const dailySync = setInterval(
    () => inBackground(syncAll()),
    milliseconds({ days: 1 }),
  );

  app.get('/connect', (_, response) => response.send(renderConnectPage()));
  app.post('/connect', express.urlencoded(), async (request, response) => {
    const choice = CHOICES.find(({ shape }) => shape === request.body?.shape);
    if (!choice) {
      return response.status(400).send(renderConnectPage());
    }
    const account = `acct-${randomUUID().slice(0, 8)}`;
    const { body } = await send({
      type: 'account.linked',
      timestamp: clock().toISOString(),
      data: { account, linkToken: String(request.query.linkToken) },
    });
    if (!body.returnUrl) {
      return response.status(400).send(renderConnectPage(body.error));
    }
    inBackground(backfill({ ...choice, account }));
    return response.redirect(303, body.returnUrl);
  });

  const settled = (): Promise<unknown> => Promise.all(running);
  return {
    settings,
    send,
    settled,
    syncAll,
    close: async () => {
      clearInterval(dailySync);
      await stopListening(httpServer);
      await settled();
    },
  };
};
