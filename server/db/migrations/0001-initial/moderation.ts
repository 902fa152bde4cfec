import { ID } from './basics';

const record = `
  create table operator_actions (
    ${ID},
    -- Not a reference, so that deleting an account hides no operator's tracks.
    operator_email text not null,
    action text not null,
    subject_type text not null,
    -- Whom it concerns. The three columns below are emptied with their account.
    person_id bigint references users on delete set null,
    subject_id bigint,
    subject text,
    note text,
    created_at timestamptz not null
  );
  create index on operator_actions (person_id, id);

  create function forget_subject() returns trigger language plpgsql as $$
  begin
    new.subject_id := null;
    new.subject := null;
    new.note := null;
    return new;
  end $$;

  create trigger forget_subject before update of person_id on operator_actions
    for each row when (new.person_id is null) execute function forget_subject();
`;

const queue = `
  create index on reports (status, id);

  -- A report outlives either person's account only until it is reviewed.
  create function drop_report() returns trigger language plpgsql as $$
  begin
    delete from reports where id = new.id;
    return null;
  end $$;

  create trigger drop_report after update on reports for each row
    when (new.status = 'reviewed' and (new.reporter_id is null or new.accused_id is null))
    execute function drop_report();
`;

// Catches a restore, an import, and a write that was under way: its lock waits
// for a suspension to commit.
const hideWhileSuspended = (table: string, author: string): string => `
  create function hide_suspended_${table}() returns trigger language plpgsql as $$
  begin
    select case when suspended_at is not null then 'suspension' end into new.hidden_by
    from users where id = new.${author} for key share;
    return new;
  end $$;

  create trigger hide_suspended before insert or update of hidden_by, ${author} on ${table}
    for each row when (new.hidden_by is null)
    execute function hide_suspended_${table}();`;

export const moderation = [
  record,
  queue,
  hideWhileSuspended('products', 'owner_id'),
  hideWhileSuspended('threads', 'author_id'),
  hideWhileSuspended('posts', 'author_id'),
  hideWhileSuspended('articles', 'author_id'),
].join('\n');
