export const views = `
  create table product_views (
    product_id bigint not null references products on delete cascade,
    day date not null,
    -- A deleted account's views still count, but are no longer anyone's.
    viewer_id bigint references users on delete set null,
    install_id uuid check (install_id is null or viewer_id is null),
    viewer_is_investor boolean not null
  );
  create unique index on product_views (product_id, day, install_id);
  create unique index on product_views (viewer_id, product_id, day)
    where viewer_id is not null;

  create table daily_views (
    product_id bigint references products on delete cascade,
    day date,
    views integer not null,
    investor_views integer not null,
    primary key (product_id, day)
  );

  -- Views go only with their product, so the totals never need to fall.
  create function tally_views() returns trigger language plpgsql as $$
  begin
    insert into daily_views as total
    select product_id, day, count(*), count(*) filter (where viewer_is_investor)
    from added group by product_id, day
    on conflict (product_id, day) do update
    set views = total.views + excluded.views,
      investor_views = total.investor_views + excluded.investor_views;
    return null;
  end $$;

  create trigger tally after insert on product_views
    referencing new table as added execute function tally_views();
`;
