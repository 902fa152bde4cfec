/** Returns `users` and every table with a foreign-key path to it, sorted. */
export const listUserTables = async ({ sql }) => {
  const rows = await sql(`
    with recursive dependent (table_id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join dependent on confrelid = table_id
    )
    select table_id::regclass::text as name from dependent`);
  return rows.map(({ name }) => name).sort();
};

/** Scans every row of every table, the job queue's included, for `text`. */
export const findTablesContaining = async ({ sql }, text) => {
  const tables = await sql(`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const queries = tables.map(
    ({ schemaname, tablename }) => `
      select '${tablename}' as name from ${schemaname}.${tablename} scanned
      where strpos(lower(scanned::text), lower($1)) > 0`,
  );
  const rows = await sql(queries.join(' union '), [text]);
  return rows.map(({ name }) => name).sort();
};

/** Returns each stored counter that differs from the rows it summarizes. */
export const findCounterMismatches = ({ sql }) =>
  sql(`
    select * from (
      select 'launches.upvotes' as counter, id, upvotes as actual,
        (select count(*) from votes where launch_id = launches.id) as expected
      from launches
      union all
      select 'threads.upvotes', id, upvotes,
        (select count(*) from votes where thread_id = threads.id)
      from threads
      union all
      select 'posts.upvotes', id, upvotes,
        (select count(*) from votes where post_id = posts.id)
      from posts
      union all
      select 'threads.reply_count', id, reply_count,
        (select count(*) from posts where thread_id = threads.id and hidden_by is null)
      from threads
      union all
      select 'users.knots', id, knots,
        (select coalesce(sum(amount), 0) from knot_entries
          where user_id = users.id and not withheld)
      from users
      union all
      select 'tools.product_count', id, product_count,
        (select count(*) from tool_usages join products on products.id = product_id
          where tool_id = tools.id and until is null and hidden_by is null)
      from tools
    ) counters where actual <> expected`);
