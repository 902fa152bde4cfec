export const submissions = `
  -- Website forms that were lately sent, so that a repeat does nothing more.
  create table submissions (
    key_hash text primary key,
    -- Encrypted. Null while the first request is in progress.
    outcome bytea,
    created_at timestamptz not null
  );
`;
