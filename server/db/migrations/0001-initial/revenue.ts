import { ID } from './basics';

const rankingIndexes = (figure: string, floors: number[]): string =>
  floors
    .map(
      floor => `
        create index on products (${figure}, (-id))
          where hidden_by is null and ${figure} is not null and verified_mrr >= ${floor};`,
    )
    .join('');

const MRR_FILTERS = [0, 100_000, 1_000_000, 10_000_000];

export const revenue = `
  create table billing_accounts (
    ${ID},
    source_id text not null,
    account text not null,
    owner_id bigint not null references users on delete cascade,
    -- Null once unlinked.
    product_id bigint references products on delete cascade,
    -- The product that its owner last disconnected it from.
    disconnected_product_id bigint references products on delete set null,
    -- By the source's clock. Null if the operator linked it.
    linked_at timestamptz,
    synced_at timestamptz,
    -- Whether its product's figures include it.
    counting boolean not null default false,
    unique (source_id, account)
  );
  create index on billing_accounts (product_id);
  create index on billing_accounts (owner_id);
  create index on billing_accounts (disconnected_product_id)
    where disconnected_product_id is not null;

  create table billing_events (
    account_id bigint references billing_accounts on delete cascade,
    webhook_id text collate "C",
    type text not null,
    effective_at timestamptz not null,
    -- The subscription, or the month of a cost.
    subject text collate "C",
    monthly_cents bigint check (monthly_cents >= 0),
    discounted_cents bigint check (discounted_cents between 0 and monthly_cents),
    discount_until timestamptz,
    ends_at timestamptz,
    -- What the source said, so that a figure can be traced to it.
    reported jsonb,
    primary key (account_id, webhook_id)
  );

  create table billing_links (
    token_hash text primary key,
    return_hash text not null unique,
    product_id bigint not null references products on delete cascade,
    source_id text not null,
    expires_at timestamptz not null,
    -- These three come with the source's account.linked.
    account text,
    webhook_id text,
    linked_at timestamptz,
    finished boolean not null default false
  );
  create index on billing_links (product_id);
  create index on billing_links (expires_at) where webhook_id is null;

  -- When a product's figures next change with no event arriving.
  create table revenue_schedule (
    product_id bigint primary key references products on delete cascade,
    due_at timestamptz not null
  );
  create index on revenue_schedule (due_at);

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

  -- The accounts that were counting when a milestone was reached. A row outlives
  -- its account and its product, so it knows the account only by a keyed hash.
  create table milestone_backers (
    account_hash text not null,
    threshold integer not null,
    product_id bigint references products on delete set null,
    unique (account_hash, threshold, product_id)
  );
  create index on milestone_backers (product_id);

  ${rankingIndexes('verified_mrr', [0])}
  ${rankingIndexes('mrr_growth_pct', MRR_FILTERS)}
  ${rankingIndexes('efficiency', MRR_FILTERS)}
`;
