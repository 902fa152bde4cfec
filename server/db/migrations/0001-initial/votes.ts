import { ID } from './basics';

/**
 * A foreign key for each kind of thing that a (type, id) pair can point to, so
 * that the row goes when that thing does.
 */
const followTargets = (
  table: string,
  pair: string,
  targets: Record<string, string>,
): string =>
  Object.entries(targets)
    .map(
      ([type, target]) => `
        alter table ${table} add ${type}_id bigint
          generated always as (
            case when ${pair}_type = '${type}' then ${pair}_id end
          ) stored
          references ${target} on delete cascade;
        create index on ${table} (${type}_id) where ${type}_id is not null;`,
    )
    .join('');

const VOTE_TARGETS = { launch: 'launches', thread: 'threads', post: 'posts' };

const tallyBranches = Object.entries(VOTE_TARGETS).map(
  ([type, table]) => `
    when '${type}' then
      update ${table}
      set upvotes = upvotes + change, vote_version = vote_version + abs(change)
      where id = target_id;`,
);

// Triggers maintain the counters, so they match their rows after cascades too.
// Inserts are counted per statement, so a batch of votes updates a counter once.
// Other changes are deferred until a cascade has finished with the updated rows.
export const votes = `
  create table votes (
    ${ID},
    user_id bigint not null references users on delete cascade,
    target_type text not null check (target_type in ('launch', 'thread', 'post')),
    target_id bigint not null,
    created_at timestamptz not null,
    unique (user_id, target_type, target_id)
  );
  ${followTargets('votes', 'target', VOTE_TARGETS)}

  create function add_upvotes(target_type text, target_id bigint, change bigint)
  returns void language plpgsql as $$
  begin
    case target_type ${tallyBranches.join('')}
    end case;
  end $$;

  create function tally_inserted_votes() returns trigger language plpgsql as $$
  begin
    perform add_upvotes(target_type, target_id, count(*))
    from inserted group by target_type, target_id;
    return null;
  end $$;

  create trigger tally_inserts after insert on votes
    referencing new table as inserted execute function tally_inserted_votes();

  create function tally_deleted_vote() returns trigger language plpgsql as $$
  begin
    perform add_upvotes(old.target_type, old.target_id, -1);
    return null;
  end $$;

  create constraint trigger tally after delete on votes
    initially deferred for each row execute function tally_deleted_vote();

  create table knot_entries (
    cause_type text
      check (cause_type in ('launch', 'milestone', 'article', 'ship_event', 'vote')),
    cause_id bigint,
    user_id bigint not null references users on delete cascade,
    amount integer not null,
    -- True while an operator has the cause out of view.
    withheld boolean not null default false,
    earned_on date not null,
    primary key (cause_type, cause_id)
  );
  create index on knot_entries (user_id);
  create unique index once_a_day on knot_entries (user_id, cause_type, earned_on)
    where cause_type in ('article', 'ship_event');
  ${followTargets('knot_entries', 'cause', {
    launch: 'launches',
    milestone: 'milestones',
    article: 'articles',
    ship_event: 'ship_events',
    vote: 'votes',
  })}

  create function tally_inserted_knots() returns trigger language plpgsql as $$
  begin
    update users set knots = knots + total.amount
    from (
      select user_id, sum(amount) as amount from inserted where not withheld group by user_id
    ) total
    where id = total.user_id;
    return null;
  end $$;

  create trigger tally_inserts after insert on knot_entries
    referencing new table as inserted execute function tally_inserted_knots();

  create function tally_knots() returns trigger language plpgsql as $$
  begin
    update users
    set knots = knots
      + case when not new.withheld then new.amount else 0 end
      - case when not old.withheld then old.amount else 0 end
    where id = old.user_id;
    return null;
  end $$;

  create constraint trigger tally after update of withheld or delete on knot_entries
    initially deferred for each row execute function tally_knots();
`;
