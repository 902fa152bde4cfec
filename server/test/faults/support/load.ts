import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSender } from '@knotyard/dev/standIns/billingSource/sender';
import { send } from '../../support/apiClient';
import { converse } from '../../support/inbox';
import { ACCOUNT, subscribed, TEST_SOURCE } from '../../support/revenue';
import { loadRevenue } from '@knotyard/dev/standIns/billingSource/loadRevenue';
import { waitUntil } from '../../support/waitUntil';

export const SUBSCRIPTION_CENTS = 10;

const CLIENTS_PER_WRITE_TYPE = 2;
const RETRY_DELAY_MS = 50;
const RETRYABLE_FAILURES = [503, 'network error'];
const WRITES_PER_PHASE = 10;

export const seedLoadTargets = async cluster => {
  const owner = await cluster.member('Owner');
  const sender = await cluster.member('Sender');
  const product = await cluster.product(owner, 'Tidepool');
  await loadRevenue(cluster.context, product.id, ACCOUNT, []);
  const launch = await cluster.launch(product);
  await cluster.runJobs();
  const firstMessage = await converse(cluster, owner, sender);
  return {
    owner,
    sender,
    product,
    launch,
    conversationId: firstMessage.conversationId,
  };
};

// Each returns an idempotent write: its unique `id`, and `sendTo(serverUrl)`.
const WRITE_FACTORIES = {
  votes: async (cluster, { launch }) => {
    const { id, token } = await cluster.member(randomUUID());
    const target = { targetType: 'launch', targetId: launch.id };
    return { id, sendTo: url => send(url, 'castVote', target, token) };
  },
  messages: async (cluster, { sender, conversationId }) => {
    // One sender would otherwise reach the rate limit on a fast machine.
    await cluster.context.db.sidePool.query(
      "delete from rate_limits where key like 'messages:%'",
    );
    const id = randomUUID();
    const message = { id: conversationId, clientId: id, body: id };
    return {
      id,
      sendTo: url => send(url, 'sendMessage', message, sender.token),
    };
  },
  billingEvents: () => {
    const id = randomUUID();
    const event = subscribed(id, '2025-01-01', SUBSCRIPTION_CENTS);
    return { id, sendTo: url => createSender(url, TEST_SOURCE)(event, id) };
  },
};

/**
 * Sends concurrent writes to `servers`, round-robin. Like a real client, it
 * retries a write with the same id until it gets a 200.
 */
export const startLoad = (cluster, servers, targets) => {
  const acknowledgedIds = { votes: [], messages: [], billingEvents: [] };
  const failures = [];
  let requestCount = 0;
  let isStopping = false;
  let isAborted = false;

  const sendUntilAcknowledged = async write => {
    while (!isAborted) {
      const { url } = servers[requestCount++ % servers.length];
      const { status } = await write
        .sendTo(url)
        .catch(() => ({ status: 'network error' }));
      if (status === 200) {
        return;
      }
      if (!RETRYABLE_FAILURES.includes(status)) {
        throw new Error(`Write ${write.id} failed with status ${status}`);
      }
      failures.push(status);
      await sleep(RETRY_DELAY_MS);
    }
  };

  const runClient = async writeType => {
    while (!isStopping) {
      const write = await WRITE_FACTORIES[writeType](cluster, targets);
      await sendUntilAcknowledged(write);
      acknowledgedIds[writeType].push(write.id);
    }
  };

  const clients = Object.keys(WRITE_FACTORIES).flatMap(writeType =>
    Array.from({ length: CLIENTS_PER_WRITE_TYPE }, () => runClient(writeType)),
  );

  /** Starts no more writes, and waits for the pending ones. */
  const stop = () => {
    isStopping = true;
    return Promise.all(clients);
  };

  return {
    acknowledgedIds,
    failures,
    stop,
    abort: () => {
      isAborted = true;
      return stop();
    },
    /** Waits for `WRITES_PER_PHASE` more acknowledgements of each write type. */
    waitForProgress: () =>
      Promise.all(
        Object.values(acknowledgedIds).map(ids => {
          const expectedCount = ids.length + WRITES_PER_PHASE;
          return waitUntil(() => ids.length >= expectedCount);
        }),
      ),
  };
};
