import { ID } from './basics';

export const notifications = `
  create table notifications (
    ${ID},
    user_id bigint not null references users on delete cascade,
    -- Who caused it, if a person did.
    actor_id bigint references users on delete cascade,
    kind text not null,
    title text not null,
    detail text not null,
    target_ref text not null,
    -- True while an operator has removed the content that it refers to.
    hidden boolean not null default false,
    created_at timestamptz not null,
    read_at timestamptz
  );
  create index on notifications (user_id, created_at, id);
  create index on notifications (user_id, target_ref) include (actor_id, hidden)
    where read_at is null;
  create index on notifications (actor_id) where actor_id is not null;
  create index suspended_users on users (id) where suspended_at is not null;

  -- A missing row, or a null, leaves the default in force.
  create table notification_prefs (
    user_id bigint references users on delete cascade,
    kind text,
    push boolean,
    email boolean,
    primary key (user_id, kind)
  );

  create table devices (
    ${ID},
    session_id bigint not null references sessions on delete cascade,
    token text not null unique,
    platform text not null
  );
  create index on devices (session_id);

  -- Every process closes a session's sockets, whatever it was that deleted it.
  create function announce_ended_session() returns trigger language plpgsql as $$
  begin
    perform pg_notify('session_ended', old.id::text);
    return null;
  end $$;

  create trigger announce_end after delete on sessions
    for each row execute function announce_ended_session();
`;
