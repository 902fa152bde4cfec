export const inbox = `
  create table blocks (
    blocker_id bigint references users on delete cascade,
    blocked_id bigint references users on delete cascade,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id),
    check (blocker_id <> blocked_id)
  );
  create index on blocks (blocked_id);
`;
