import { ID } from './basics';

export const directory = `
  create table investors (
    ${ID},
    user_id bigint unique references users on delete cascade,
    name text not null,
    type text not null check (type in ('fund', 'angel')),
    check_min_cents bigint not null check (check_min_cents > 0),
    check_max_cents bigint not null check (check_max_cents >= check_min_cents),
    -- What the applicant gave the operator to check them by.
    evidence text not null default '',
    -- Null while the application waits for an operator.
    approved_at timestamptz
  );
  -- Anyone can apply under any name, so an application reserves none.
  create unique index on investors (lower(name)) where approved_at is not null;
  create index on investors (left(lower(name), 40), id) where approved_at is not null;

  create table holdings (
    investor_id bigint references investors on delete cascade,
    product_id bigint references products on delete cascade,
    primary key (investor_id, product_id)
  );
  create index on holdings (product_id);

  create table watches (
    investor_id bigint references investors on delete cascade,
    product_id bigint references products on delete cascade,
    -- Null after unwatching: the row stays, so that the owner is told once.
    since timestamptz,
    primary key (product_id, investor_id)
  );
  create index on watches (investor_id, since, product_id);
  create index on watches (product_id, since, investor_id) where since is not null;

  create table jobs (
    ${ID},
    product_id bigint not null references products on delete cascade,
    title text not null,
    pay_min_cents bigint not null check (pay_min_cents > 0),
    pay_max_cents bigint not null check (pay_max_cents >= pay_min_cents),
    currency text not null,
    currency_digits smallint not null,
    period text not null check (period in ('year', 'month', 'hour')),
    location text not null,
    remote boolean not null,
    apply_url text not null,
    hidden_by hidden_by,
    posted_at timestamptz not null
  );
  create unique index on jobs (lower(title), md5(apply_url));
  create index on jobs (product_id);
  create index on jobs (posted_at, id) where hidden_by is null;
`;
