import type { Database } from '../database';
import { statement } from '../statement';

export const lockImports = statement<object, object>(
  "select pg_advisory_xact_lock(hashtext('import'))",
);

export const productsKnownAs = statement<
  { name: string; websiteKey?: string },
  { id: string; hasThatWebsite: boolean | null }
>(`
  select id, website_key = $websiteKey as "hasThatWebsite" from products
  where lower(name) = lower($name) or website_key = $websiteKey
  order by "hasThatWebsite" desc limit 2`);

const setSavepoint = statement<object>('savepoint batch');
const undoToSavepoint = statement<object>('rollback to savepoint batch');
const releaseSavepoint = statement<object>('release savepoint batch');

/** Work that fails is undone, and the open transaction lives on. */
export const withSavepoint = async (
  db: Database,
  work: () => Promise<void>,
): Promise<void> => {
  await db.query(setSavepoint, {});
  try {
    await work();
  } catch (error) {
    await db.query(undoToSavepoint, {});
    throw error;
  } finally {
    await db.query(releaseSavepoint, {});
  }
};

const MIN_ROWS_TO_ANALYZE = 500;

// `regclass` quotes each identifier, so it is safe to splice into a statement.
const grownTables = statement<object, { identifier: string }>(`
  select relid::regclass::text as identifier from pg_stat_xact_user_tables
  where n_tup_ins >= ${MIN_ROWS_TO_ANALYZE}`);

/**
 * Runs `work` in a transaction, then analyzes the tables that it has grown.
 * Otherwise queries are planned for the tables as they were before.
 */
export const runBulkTransaction = async (
  db: Database,
  work: () => Promise<void>,
): Promise<void> => {
  const tables = await db.transaction(async () => {
    await work();
    return db.query(grownTables, {});
  });
  // After the commit, because ANALYZE's lock can deadlock with a REINDEX.
  for (const { identifier } of tables) {
    await db.query(statement(`analyze ${identifier}`), {});
  }
};
