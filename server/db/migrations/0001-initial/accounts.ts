import { ID } from './basics';

export const accounts = `
  create table users (
    ${ID},
    auth_id uuid not null unique default gen_random_uuid(),
    email text unique check (email = lower(email)),
    handle text not null unique check (handle = lower(handle)),
    display_name text not null,
    avatar_id uuid unique references pictures,
    profile_chosen boolean not null default false,
    knots integer not null default 0,
    suspended_at timestamptz,
    created_at timestamptz not null
  );
  create index on users (id) where suspended_at is not null;

  create trigger drop_avatar after update of avatar_id or delete on users
    for each row execute function drop_unused_picture('avatar_id');

  create table sessions (
    ${ID},
    user_id bigint not null references users on delete cascade,
    -- A website session made by a hand-off ends with the app's.
    parent_id bigint references sessions on delete cascade,
    token_hash text not null unique,
    device text not null,
    confirmed_at timestamptz,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);
  create index on sessions (parent_id) where parent_id is not null;
  create index on sessions (last_used_at);
  create index on sessions (created_at);

  create table tickets (
    token_hash text primary key,
    purpose text not null,
    session_id bigint not null references sessions on delete cascade,
    subject text not null,
    expires_at timestamptz not null
  );
  create index on tickets (session_id);

  create table identities (
    ${ID},
    user_id bigint not null references users on delete cascade,
    issuer text not null,
    subject text not null,
    unique (issuer, subject),
    unique (user_id, issuer)
  );

  -- A mailed code, or a trip to a provider, which has no address or code.
  create table attempts (
    key_hash text primary key,
    email_hash text,
    code_hash text,
    failures integer not null default 0,
    spent boolean not null default false,
    created_at timestamptz not null
  );
  create index on attempts (email_hash) where failures > 0;
  create index on attempts (created_at);

  -- Keyed hashes of addresses and identities. They outlive their account.
  create table sign_in_bars (
    key_hash text primary key
  );
`;
