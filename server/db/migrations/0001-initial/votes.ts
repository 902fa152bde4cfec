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
      set upvotes = upvotes + change, vote_version = vote_version + 1
      where id = vote.target_id;`,
);

// Triggers keep the totals, so they equal their rows after cascades too. They
// wait for the commit, when a cascade has finished with the rows they update.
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

  create function tally_vote() returns trigger language plpgsql as $$
  declare
    vote votes := coalesce(new, old);
    change integer := case tg_op when 'INSERT' then 1 else -1 end;
  begin
    case vote.target_type ${tallyBranches.join('')}
    end case;
    return null;
  end $$;

  create constraint trigger tally after insert or delete on votes
    initially deferred for each row execute function tally_vote();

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

  create function tally_knots() returns trigger language plpgsql as $$
  begin
    update users
    set knots = knots
      + case when not new.withheld then new.amount else 0 end
      - case when not old.withheld then old.amount else 0 end
    where id = coalesce(new.user_id, old.user_id);
    return null;
  end $$;

  create constraint trigger tally after insert or update of withheld or delete on knot_entries
    initially deferred for each row execute function tally_knots();
`;
