import { ID } from './basics';

export const revenue = `
  create table billing_accounts (
    ${ID},
    source_id text not null,
    account text not null,
    -- Null once unlinked.
    product_id bigint references products on delete set null,
    synced_at timestamptz,
    unique (source_id, account)
  );
  create index on billing_accounts (product_id);

  create table mrr_points (
    product_id bigint references products on delete cascade,
    month year_month,
    mrr_cents bigint not null,
    primary key (product_id, month)
  );

  create table milestones (
    ${ID},
    product_id bigint not null references products on delete cascade,
    threshold integer not null check (threshold in (1000, 10000, 100000)),
    reached_at timestamptz not null,
    unique (product_id, threshold)
  );
  create index on milestones (reached_at, id);
`;
