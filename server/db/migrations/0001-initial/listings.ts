import { ID } from './basics';

export const listings = `
  create table products (
    ${ID},
    owner_id bigint not null references users on delete cascade,
    name text not null,
    tagline text not null default '',
    logo_id uuid unique references pictures,
    website_url text not null,
    website_key text not null unique,
    pricing jsonb not null default '[]',
    completed_items text[] not null default '{}',
    completeness integer not null
      generated always as (round(cardinality(completed_items) * 100 / 6.0)) stored,

    -- Null unless a billing account is counting.
    verified_mrr bigint check (verified_mrr >= 0),
    mrr_growth_pct double precision,
    reported_cloud_cost bigint check (reported_cloud_cost > 0),

    stated_cloud_cost bigint check (stated_cloud_cost > 0),
    cloud_cost bigint
      generated always as (coalesce(reported_cloud_cost, stated_cloud_cost)) stored,
    efficiency double precision generated always as (
      verified_mrr::float8 / coalesce(reported_cloud_cost, stated_cloud_cost)
    ) stored,

    hidden_by hidden_by,
    created_at timestamptz not null,
    check (verified_mrr is not null or mrr_growth_pct is null)
  );
  create index on products (owner_id, id);
  create index on products (lower(name));
  create index on products (id) where hidden_by is not null;

  create trigger drop_logo after update of logo_id or delete on products
    for each row execute function drop_unused_picture('logo_id');

  create table timeline_notes (
    ${ID},
    product_id bigint not null references products on delete cascade,
    date date not null,
    text text not null
  );
  create index on timeline_notes (product_id);

  create table launches (
    ${ID},
    product_id bigint not null references products on delete cascade,
    launch_date date not null,
    upvotes integer not null default 0,
    vote_version integer not null default 0,
    final_rank integer,
    -- A board runs in order of (standing, id), whether it is open or closed.
    standing integer not null
      generated always as (coalesce(final_rank, -upvotes)) stored,
    mrr_at_launch bigint,
    -- Copied from the product by triggers, so that an index sorts a board by it.
    current_mrr bigint,
    announced boolean not null default false,
    unique (product_id, launch_date)
  );
  create index on launches (launch_date, standing, id) include (product_id);
  create index on launches (launch_date, coalesce(-current_mrr, 1), standing, id);
  create index on launches (launch_date) where final_rank is null;
  create index on launches (launch_date) where not announced;

  create function copy_mrr_to_new_launch() returns trigger language plpgsql as $$
  begin
    new.current_mrr := (select verified_mrr from products where id = new.product_id for share);
    return new;
  end $$;

  create trigger copy_mrr before insert on launches
    for each row execute function copy_mrr_to_new_launch();

  create function copy_mrr_to_launches() returns trigger language plpgsql as $$
  begin
    update launches set current_mrr = new.verified_mrr where product_id = new.id;
    return null;
  end $$;

  create trigger copy_mrr after update of verified_mrr on products
    for each row execute function copy_mrr_to_launches();
`;
