import type pg from 'pg';
import { createImmediateQueue } from '../immediateQueue';

// A query waits for those before it in its batch, so batches stay small.
const MAX_BATCH_SIZE = 8;

type QueryConfig = pg.QueryConfig | pg.QueryArrayConfig;

export type RunQuery = (config: QueryConfig) => Promise<pg.QueryResult>;

interface PendingQuery {
  config: QueryConfig;
  resolve(result: pg.QueryResult): void;
  reject(error: unknown): void;
}

// Not pg's promise API: V8 allocates its callback in the old generation, from
// where it keeps every result alive until the next full garbage collection.
const sendQuery = (
  client: pg.PoolClient,
  config: QueryConfig,
): Promise<pg.QueryResult> =>
  new Promise((resolve, reject) =>
    client.query(config, (error, result) =>
      error ? reject(error) : resolve(result),
    ),
  );

const runBatch = async (
  pool: pg.Pool,
  batch: PendingQuery[],
): Promise<void> => {
  const client = await pool.connect();
  const socket = client.connection.stream;
  socket.cork();
  const results = batch.map(({ config, resolve, reject }) => {
    const result = sendQuery(client, config);
    result.then(resolve, reject);
    return result;
  });
  socket.uncork();

  const outcomes = await Promise.allSettled(results);
  // Like `pool.query`, discards a connection on which a query has failed.
  client.release(outcomes.some(({ status }) => status === 'rejected'));
};

/**
 * Sends the queries of one event loop iteration in a shared socket write, which
 * costs more than a short query does. Each still succeeds or fails on its own.
 * `pool` must have pg's `pipeline` option.
 */
export const createPipeline = (pool: pg.Pool): RunQuery => {
  const enqueue = createImmediateQueue<PendingQuery>(queries => {
    while (queries.length > 0) {
      const batch = queries.splice(0, MAX_BATCH_SIZE);
      runBatch(pool, batch).catch(error =>
        batch.forEach(({ reject }) => reject(error)),
      );
    }
  });

  return config =>
    new Promise((resolve, reject) => enqueue({ config, resolve, reject }));
};
