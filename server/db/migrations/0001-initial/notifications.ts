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
    created_at timestamptz not null,
    read_at timestamptz
  );
  create index on notifications (user_id, id);
  create index on notifications (actor_id) where actor_id is not null;
`;
