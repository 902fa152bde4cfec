import pg from 'pg';
import { startWatchdog } from '../../db/watchdog';
import { waitUntil } from '../support/waitUntil';
import { setUpCluster } from './support/cluster';

const cluster = setUpCluster();

describe('the database watchdog', () => {
  const ABORTED = { code: 'ECONNABORTED' };
  let proxy, watchdog, pool;

  // The pool has no timeouts, so only the watchdog can fail a query.
  beforeEach(async () => {
    proxy = cluster.proxies.database;
    watchdog = startWatchdog(proxy.url);
    pool = new pg.Pool({
      connectionString: proxy.url,
      stream: watchdog.createSocket,
    });
    await pool.query('select');
  });

  afterEach(() => Promise.all([pool.end(), watchdog.stop()]));

  it('fails queries for as long as a partition lasts', async () => {
    proxy.partition();
    await expect(pool.query('select')).rejects.toMatchObject(ABORTED);
    await expect(pool.connect()).rejects.toMatchObject(ABORTED);

    await proxy.restore();

    const { rows } = await waitUntil(() =>
      pool.query('select 1 as one').catch(() => undefined),
    );
    expect(rows).toEqual([{ one: 1 }]);
  });

  it('does not abort a query that is slower than the probe timeout', async () => {
    await expect(pool.query('select pg_sleep(5)')).resolves.toMatchObject({
      rowCount: 1,
    });
  });
});
