import { ID } from './basics';

export const stacks = `
  create table tools (
    ${ID},
    name text not null,
    category text not null,
    product_count integer not null default 0
  );
  create unique index on tools (lower(name));

  create table tool_usages (
    ${ID},
    product_id bigint not null references products on delete cascade,
    tool_id bigint not null references tools on delete cascade,
    since year_month not null,
    -- The month in which the tool was dropped; null while it is in use.
    until year_month check (until >= since),
    unique (product_id, tool_id, since)
  );
  create unique index on tool_usages (tool_id, product_id) where until is null;
`;
