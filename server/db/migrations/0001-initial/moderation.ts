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

// Votes and moderation update the same counters in opposite orders. To avoid
// deadlocks, votes hold this advisory lock shared and moderation exclusively.
const VOTE_LOCK_KEY = "hashtext('votes')";

const voteLock = `
  create function lock_votes_exclusive() returns void language sql as $$
    select pg_advisory_xact_lock(${VOTE_LOCK_KEY})
  $$;

  create function lock_votes_shared() returns boolean language plpgsql as $$
  begin
    perform pg_advisory_xact_lock_shared(${VOTE_LOCK_KEY});
    return true;
  end $$;

  -- Volatile, so its check takes a new snapshot and sees a removal or a
  -- suspension that committed while it waited for the lock.
  create function lock_and_check_vote(voter_id bigint, target_type text, target_id bigint)
  returns boolean language plpgsql as $$
  begin
    perform lock_votes_shared();
    case target_type
    when 'launch' then
      perform from launches join products on products.id = product_id
      where launches.id = target_id and hidden_by is null;
    when 'thread' then
      perform from threads where id = target_id and hidden_by is null;
    when 'post' then
      perform from posts join threads on threads.id = thread_id
      where posts.id = target_id and posts.hidden_by is null and threads.hidden_by is null;
    end case;
    return found and exists (select from users where id = voter_id and suspended_at is null);
  end $$;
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
  voteLock,
  createSuspensionTrigger('products', 'owner_id'),
  createSuspensionTrigger('threads', 'author_id'),
  createSuspensionTrigger('posts', 'author_id'),
  createSuspensionTrigger('articles', 'author_id'),
].join('\n');
