import { ID } from './basics';

const auditLog = `
  create table operator_actions (
    ${ID},
    -- No foreign key: entries stay attributable after the operator is deleted.
    operator_email text not null,
    action text not null,
    subject_type text not null,
    -- The affected user. Their deletion also nulls the next three columns.
    person_id bigint references users on delete set null,
    subject_id bigint,
    subject text,
    note text,
    created_at timestamptz not null
  );
  create index on operator_actions (person_id, id);

  create function anonymize_audit_entry() returns trigger language plpgsql as $$
  begin
    new.subject_id := null;
    new.subject := null;
    new.note := null;
    return new;
  end $$;

  create trigger anonymize before update of person_id on operator_actions
    for each row when (new.person_id is null) execute function anonymize_audit_entry();
`;

const reportQueue = `
  create index on reports (status, id);

  -- A report whose reporter or accused is deleted is kept only until reviewed.
  create function delete_orphaned_report() returns trigger language plpgsql as $$
  begin
    delete from reports where id = new.id;
    return null;
  end $$;

  create trigger delete_orphaned after update on reports for each row
    when (new.status = 'reviewed' and (new.reporter_id is null or new.accused_id is null))
    execute function delete_orphaned_report();
`;

// Hides rows that are restored, imported or concurrently inserted for a
// suspended author. The key-share lock waits for a suspension to commit.
const createSuspensionTrigger = (
  table: string,
  authorColumn: string,
): string => `
  create function hide_suspended_${table}() returns trigger language plpgsql as $$
  begin
    select case when suspended_at is not null then 'suspension' end into new.hidden_by
    from users where id = new.${authorColumn} for key share;
    return new;
  end $$;

  create trigger hide_suspended before insert or update of hidden_by, ${authorColumn} on ${table}
    for each row when (new.hidden_by is null)
    execute function hide_suspended_${table}();`;

export const moderation = [
  auditLog,
  reportQueue,
  createSuspensionTrigger('products', 'owner_id'),
  createSuspensionTrigger('threads', 'author_id'),
  createSuspensionTrigger('posts', 'author_id'),
  createSuspensionTrigger('articles', 'author_id'),
].join('\n');
