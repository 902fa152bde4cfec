import { ID } from './basics';

export const directory = `
  create table investors (
    ${ID},
    user_id bigint unique references users on delete cascade,
    name text not null,
    type text not null check (type in ('fund', 'angel')),
    check_min_cents bigint not null check (check_min_cents > 0),
    check_max_cents bigint not null check (check_max_cents >= check_min_cents),
    -- Null while the application waits for an operator.
    approved_at timestamptz
  );

  create table watches (
    investor_id bigint references investors on delete cascade,
    product_id bigint references products on delete cascade,
    -- Null after unwatching: the row stays, so that the owner is told once.
    since timestamptz,
    primary key (product_id, investor_id)
  );
  create index on watches (investor_id);
`;
