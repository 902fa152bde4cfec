import { AsyncResource } from 'node:async_hooks';
import { waitUntil } from './waitUntil';

const BLOCKED_QUERIES = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

export const waitForBlockedQuery = server =>
  waitUntil(async () => (await server.sql(BLOCKED_QUERIES)).length > 0);

/**
 * Runs `operation` in a transaction, and commits only once `competitor` is
 * blocked by one of its locks. Returns the result of `competitor`.
 */
export const raceWithTransaction = async (server, operation, competitor) => {
  // Bound outside the transaction, so that its queries don't join it.
  const startCompetitor = AsyncResource.bind(competitor);
  let pendingResult;
  await server.context.db.transaction(async () => {
    await operation();
    pendingResult = startCompetitor();
    await waitForBlockedQuery(server);
  });
  return pendingResult;
};
