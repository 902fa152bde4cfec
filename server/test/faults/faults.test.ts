import { createApiClient, send } from '../support/apiClient';
import { openSocket } from '../support/live';
import { turnEverythingOn } from '../support/notifications';
import { allPages } from '../support/server';
import { waitUntil } from '../support/waitUntil';
import {
  countDeliveries,
  expectCountersToMatch,
  expectWritesStoredOnce,
  waitForEmptyJobQueue,
} from './support/assertions';
import { setUpCluster } from './support/cluster';
import { seedLoadTargets, startLoad } from './support/load';

const cluster = setUpCluster();

describe('two server processes under load', () => {
  let servers, targets, load;

  const getOwner = ({ url }) => ({
    ...targets.owner,
    api: createApiClient(url, targets.owner.token),
  });

  beforeEach(async () => {
    targets = await seedLoadTargets(cluster);
    servers = await Promise.all([cluster.startServer(), cluster.startServer()]);
    await turnEverythingOn(getOwner(servers[0]));
    load = startLoad(cluster, servers, targets);
    await load.waitForProgress();
  });

  afterEach(() => load.abort());

  /** Continues the load, stops it, and compares the stored state with what was acknowledged. */
  const expectNothingLost = async server => {
    await load.waitForProgress();
    await load.stop();
    await waitForEmptyJobQueue(cluster);
    await expectWritesStoredOnce(cluster, targets, load.acknowledgedIds);
    await expectCountersToMatch(
      createApiClient(server.url),
      targets,
      load.acknowledgedIds,
    );
    expect(
      countDeliveries(cluster, load.acknowledgedIds.messages),
    ).not.toContain(0);
  };

  /** Connects and refetches as the app does; returns a getter for the bodies seen. */
  const reconnectClient = async server => {
    const owner = getOwner(server);
    const { frames } = await openSocket(server, owner);
    const fetched = await allPages(owner.api.listMessages, {
      id: targets.conversationId,
    });
    return () =>
      [...fetched, ...frames.map(({ data }) => data)].map(({ body }) => body);
  };

  const waitForAllMessages = getSeenBodies =>
    waitUntil(() =>
      load.acknowledgedIds.messages.every(id => getSeenBodies().includes(id)),
    );

  const getHealthStatuses = () =>
    Promise.all(
      servers.map(async ({ url }) => (await send(url, 'checkHealth')).status),
    );

  const waitUntilHealthy = () =>
    waitUntil(async () =>
      (await getHealthStatuses()).every(status => status === 200),
    );

  it('lose nothing when one is killed with SIGKILL', async () => {
    const [killed, survivor] = servers;
    const { closed } = await openSocket(killed, getOwner(killed));

    await killed.kill('SIGKILL');
    await closed;
    const getSeenBodies = await reconnectClient(survivor);

    await expectNothingLost(survivor);
    await waitForAllMessages(getSeenBodies);
    expect(new Set(load.failures)).toEqual(new Set(['network error']));
  });

  it.each([
    ['database connections are closed and refused', 'stop'],
    ['the network drops all database traffic', 'partition'],
  ])('respond with 503 and lose nothing when %s', async (_, fault) => {
    const [server] = servers;
    const { closed } = await openSocket(server, getOwner(server));

    cluster.proxies.database[fault]();
    expect(await getHealthStatuses()).toEqual([503, 503]);
    await waitUntil(() => load.failures.length >= 20);
    await cluster.proxies.database.restore();
    await waitUntilHealthy();
    expect(await closed).toBe(1012);
    const getSeenBodies = await reconnectClient(server);

    await expectNothingLost(server);
    await waitForAllMessages(getSeenBodies);
    expect(new Set(load.failures)).toEqual(new Set([503]));
    expect(servers.map(({ isRunning }) => isRunning())).toEqual([true, true]);
  });

  it('deliver queued mail and push after the SMTP server and relay restart', async () => {
    const { smtp, pushRelay } = cluster.proxies;

    smtp.stop();
    pushRelay.stop();
    await load.waitForProgress();
    await waitUntil(async () => {
      const failedTasks = await cluster.sql(
        'select distinct task_identifier from graphile_worker.jobs where last_error is not null',
      );
      return failedTasks.length === 2;
    });
    await Promise.all([smtp.restore(), pushRelay.restore()]);

    await expectNothingLost(servers[0]);
    expect(load.failures).toEqual([]);
  });
});
