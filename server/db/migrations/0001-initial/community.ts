import { ID } from './basics';

export const community = `
  create table articles (
    ${ID},
    author_id bigint not null references users on delete cascade,
    title text not null,
    body text not null,
    hidden_by hidden_by,
    published_at timestamptz not null
  );
  create index on articles (author_id, id);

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
  create index on threads (author_id, id);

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
  create index on posts (thread_id, id);
  create index on posts (author_id);

  create table ship_events (
    ${ID},
    product_id bigint not null references products on delete cascade,
    text text not null,
    hidden_by hidden_by,
    created_at timestamptz not null
  );
  create index on ship_events (product_id);
`;
