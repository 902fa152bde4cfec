export const submissions = `
  -- Website forms that were lately sent, so that a repeat does nothing more.
  create table submissions (
    key_hash text primary key,
    -- Null while the first request is in progress. Not jsonb, which rejects
    -- the NUL and lone surrogates that a redirect target can contain.
    outcome json,
    created_at timestamptz not null
  );
`;
