import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import request from 'supertest';
import { setUpCluster } from '../faults/support/cluster';
import { connect } from '../support/live';

const cluster = setUpCluster();

describe('startup', () => {
  it('fails if a migration is pending', async () => {
    await cluster.sql('delete from migrations');

    await expect(cluster.startServer()).rejects.toThrow(
      'Run "npm run migrate" first.',
    );
  });

  it('fails if the database is unreachable', async () => {
    cluster.proxies.database.stop();

    await expect(cluster.startServer()).rejects.toThrow(
      'Cannot read the database in DATABASE_URL',
    );
  });
});

describe('SIGTERM', () => {
  it('closes sockets, finishes an in-flight request, and exits with code 0', async () => {
    const server = await cluster.startServer();
    const { closed } = await connect(server);
    const inFlight = createHttpRequest(`${server.url}/api/v1/auth/codes`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(inFlight, 'continue');

    const exitCode = server.kill('SIGTERM');
    expect(await closed).toBe(1001);
    inFlight.end(JSON.stringify({ email: 'ada@example.com' }));

    const [response] = await once(inFlight, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('exits with code 0 while the database is unreachable', async () => {
    const server = await cluster.startServer();
    cluster.proxies.database.stop();
    await request(server.url).get('/api/v1/health').expect(503);

    expect(await server.kill('SIGTERM')).toBe(0);
  });
});

describe('metrics', () => {
  let server, metricsUrl;
  beforeEach(async () => {
    server = await cluster.startServer({ METRICS_PORT: '0' });
    metricsUrl = await server.waitForUrl('Serving metrics on');
  });

  const scrapeMetrics = async () =>
    (await request(metricsUrl).get('/metrics').expect(200)).text.split('\n');

  it('report traffic by route pattern, and only on their own port', async () => {
    await connect(server);
    await request(server.url).get('/api/v1/products/1').expect(404);
    await request(server.url).get('/api/v1/products/2').expect(404);
    await request(server.url).get('/metrics').expect(404);

    expect(await scrapeMetrics()).toEqual(
      expect.arrayContaining([
        'knotyard_request_duration_seconds_count{method="GET",route="/api/v1/products/:id",status="404"} 2',
        'knotyard_live_sockets 1',
        'knotyard_database_up 1',
        'knotyard_jobs_failing 0',
      ]),
    );
  });

  it('report a database outage', async () => {
    cluster.proxies.database.stop();

    expect(await scrapeMetrics()).toContain('knotyard_database_up 0');
  });
});
