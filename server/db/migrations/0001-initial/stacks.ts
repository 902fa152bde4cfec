import { ID } from './basics';

const tables = `
  create table tools (
    ${ID},
    name text not null,
    category text not null,
    product_count integer not null default 0
  );
  create unique index on tools (lower(name));
  create index on tools ((-product_count), lower(name));
  create index on tools (category, (-product_count), lower(name));
  create index on tools (lower(category));

  create table tool_usages (
    ${ID},
    product_id bigint not null references products on delete cascade,
    tool_id bigint not null references tools on delete cascade,
    since year_month not null,
    -- The month in which the tool was dropped; null while it is in use.
    until year_month check (until >= since),
    -- Copied from the product, so that one index lists a tool's products in
    -- order: its verified MRR, -1 while unverified, or null while it is hidden.
    standing bigint,
    unique (product_id, tool_id, since)
  );
  create unique index on tool_usages (tool_id, product_id) where until is null;
  create index on tool_usages (tool_id, standing, product_id) include (since)
    where until is null;
  create index on tool_usages (tool_id, until);

  create table tool_price_changes (
    ${ID},
    tool_id bigint not null references tools on delete cascade,
    date date not null,
    old_price bigint not null check (old_price >= 0),
    new_price bigint not null check (new_price >= 0 and new_price <> old_price),
    note text not null,
    left_count integer not null default 0,
    left_for json not null default '[]',
    unique (tool_id, date)
  );

  create table tool_figures (
    tool_id bigint primary key references tools on delete cascade,
    -- The month that its recent figures count back from.
    month year_month not null,
    recent_change integer not null,
    switches json not null,
    cost_bands json not null
  );

  create table band_figures (
    band text,
    measure text,
    product_count integer not null,
    median double precision,
    primary key (band, measure)
  );

  create table stack_reports (
    ${ID},
    month year_month not null unique,
    title text not null,
    summary text not null,
    body text not null
  );
`;

const standings = `
  create function standing_of(product products) returns bigint
  language sql immutable as $$
    select case when product.hidden_by is null then coalesce(product.verified_mrr, -1) end
  $$;

  create function take_standing() returns trigger language plpgsql as $$
  begin
    new.standing := (select standing_of(products) from products where id = new.product_id);
    return new;
  end $$;

  create trigger take_standing before insert on tool_usages
    for each row execute function take_standing();

  create function spread_standing() returns trigger language plpgsql as $$
  begin
    update tool_usages set standing = standing_of(new) where product_id = new.id;
    perform mark_stale(null);
    return null;
  end $$;

  create trigger spread_standing after update on products for each row
    when ((old.hidden_by, old.verified_mrr, old.mrr_growth_pct, old.cloud_cost)
      is distinct from (new.hidden_by, new.verified_mrr, new.mrr_growth_pct, new.cloud_cost))
    execute function spread_standing();
`;

// Triggers note which stored figures a write has outdated, cascades included,
// and a job works them out again. No writer ever waits for another here.
const staleness = `
  create table stale_figures (
    -- Null stands for band_figures.
    tool_id bigint,
    marked_in xid8 not null default pg_current_xact_id(),
    unique nulls not distinct (marked_in, tool_id)
  );

  create function mark_stale(tool bigint) returns void language plpgsql as $$
  begin
    insert into stale_figures (tool_id) values (tool) on conflict do nothing;
    -- Whoever holds the lock is queuing the same job. The delay gathers a burst.
    if found and pg_try_advisory_xact_lock(hashtext('queue stack figures')) then
      perform graphile_worker.add_job(
        'refreshStackFigures',
        queue_name => 'stackFigures',
        run_at => clock_timestamp() + interval '1 second',
        job_key => 'refreshStackFigures',
        job_key_mode => 'preserve_run_at');
    end if;
  end $$;

  create function mark_tool_stale() returns trigger language plpgsql as $$
  begin
    perform mark_stale(coalesce(new.tool_id, old.tool_id));
    return null;
  end $$;

  create trigger mark_stale after insert or update or delete on tool_usages
    for each row execute function mark_tool_stale();
  create trigger mark_stale after insert or update of date on tool_price_changes
    for each row execute function mark_tool_stale();

  create function mark_bands_stale() returns trigger language plpgsql as $$
  begin
    perform mark_stale(null);
    return null;
  end $$;

  create trigger mark_stale after delete on products for each row
    when (old.verified_mrr is not null) execute function mark_bands_stale();

  -- A tool's switches name the others of its category that share its products.
  create function mark_rivals_stale() returns trigger language plpgsql as $$
  begin
    perform mark_stale(id) from tools
    where category in (old.category, new.category) and id in (
      select rival.tool_id
      from tool_usages own join tool_usages rival using (product_id)
      where own.tool_id = old.id);
    return coalesce(new, old);
  end $$;

  create trigger mark_stale before update of name, category or delete on tools
    for each row execute function mark_rivals_stale();
`;

export const stacks = tables + staleness + standings;
