export const submissions = `
  -- Website forms that were lately sent, so that a repeat does nothing more.
  create table submissions (
    key_hash text primary key,
    -- Null while the first is still at work.
    outcome jsonb,
    created_at timestamptz not null
  );
`;
