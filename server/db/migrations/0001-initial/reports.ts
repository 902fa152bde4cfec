import { ID } from './basics';

export const reports = `
  create table reports (
    ${ID},
    -- An open report is kept when either user is deleted.
    reporter_id bigint references users on delete set null,
    accused_id bigint references users on delete set null,
    target_type text not null check (target_type in
      ('conversation', 'product', 'thread', 'post', 'article', 'job', 'person')),
    target_id bigint not null,
    conversation_id bigint generated always as (
      case when target_type = 'conversation' then target_id end
    ) stored,
    reason text not null check (reason in ('spam', 'abuse', 'other')),
    note text,
    status text not null default 'open' check (status in ('open', 'reviewed')),
    created_at timestamptz not null
  );
  create unique index on reports (target_type, target_id, reporter_id)
    where status = 'open';
  create index on reports (reporter_id);
  create index on reports (accused_id);

  -- Deletes the messages of deleted users once the conversation has no open
  -- report, and the conversation itself if that leaves it empty.
  create function purge_orphaned_messages() returns trigger language plpgsql as $$
  begin
    perform from conversations where id = old.conversation_id for update;
    if not exists (
      select from reports
      where target_type = 'conversation' and target_id = old.conversation_id
        and status = 'open'
    ) then
      delete from messages
      where conversation_id = old.conversation_id
        and not exists (select from users where id = sender_id);
      delete from conversations
      where id = old.conversation_id
        and not exists (select from messages where conversation_id = old.conversation_id);
      update inbox_entries set last_message_at = (
        select max(sent_at) from messages where conversation_id = old.conversation_id
      ) where conversation_id = old.conversation_id;
    end if;
    return null;
  end $$;

  create constraint trigger purge_messages after delete on inbox_entries
    initially deferred for each row execute function purge_orphaned_messages();
  create constraint trigger purge_messages after update of status or delete on reports
    initially deferred for each row when (old.conversation_id is not null)
    execute function purge_orphaned_messages();
`;
