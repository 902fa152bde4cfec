import { ID } from './basics';

export const community = `
  create table articles (
    ${ID},
    author_id bigint not null references users on delete cascade,
    title text not null,
    body text not null,
    -- The first paragraph as plain text, so that a list never reads the body.
    lead text not null default '',
    reading_minutes integer not null default 1,
    hidden_by hidden_by,
    published_at timestamptz not null
  );
  create index on articles (published_at, id) where hidden_by is null;
  create index on articles (author_id, published_at, id);

  create table threads (
    ${ID},
    author_id bigint not null references users on delete cascade,
    kind text not null check (kind in ('discussion', 'question', 'ama')),
    title text not null,
    body text not null,
    upvotes integer not null default 0,
    vote_version integer not null default 0,
    reply_count integer not null default 0,
    hidden_by hidden_by,
    created_at timestamptz not null
  );
  create index on threads (created_at, id) where hidden_by is null;
  create index on threads (upvotes, id) where hidden_by is null;
  create index on threads (kind, created_at, id) where hidden_by is null;
  create index on threads (kind, upvotes, id) where hidden_by is null;
  create index on threads (author_id, created_at, id);

  create table posts (
    ${ID},
    thread_id bigint not null references threads on delete cascade,
    author_id bigint not null references users on delete cascade,
    body text not null,
    upvotes integer not null default 0,
    vote_version integer not null default 0,
    hidden_by hidden_by,
    created_at timestamptz not null
  );
  create index on posts (thread_id, created_at, id);
  create index on posts (thread_id, (-upvotes), id) where hidden_by is null;
  create index on posts (author_id);

  create function tally_replies() returns trigger language plpgsql as $$
  begin
    update threads
    set reply_count = reply_count
      + (tg_op <> 'DELETE' and new.hidden_by is null)::integer
      - (tg_op <> 'INSERT' and old.hidden_by is null)::integer
    where id = coalesce(new.thread_id, old.thread_id);
    return null;
  end $$;

  create constraint trigger tally after insert or update of hidden_by or delete on posts
    initially deferred for each row execute function tally_replies();

  create table ship_events (
    ${ID},
    product_id bigint not null references products on delete cascade,
    text text not null,
    hidden_by hidden_by,
    created_at timestamptz not null
  );
  create index on ship_events (created_at, id) where hidden_by is null;
  create index on ship_events (product_id, created_at, id);

  create index on users ((-knots), id) where knots > 0 and suspended_at is null;
`;
