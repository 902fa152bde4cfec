import { NOW, statement } from '../statement';

interface Key {
  keyHash: string;
}

/** Gives a row only to the first that asks. */
export const claimSubmission = statement<Key, object>(`
  insert into submissions (key_hash, created_at) values ($keyHash, ${NOW})
  on conflict do nothing
  returning key_hash`);

export const finishedSubmission = statement<Key, { outcome: Buffer }>(`
  select outcome from submissions
  where key_hash = $keyHash and outcome is not null`);

export const finishSubmission = statement<Key & { outcome: Buffer }>(
  'update submissions set outcome = $outcome where key_hash = $keyHash',
);

export const releaseSubmission = statement<Key>(
  'delete from submissions where key_hash = $keyHash and outcome is null',
);

export const deleteOldSubmissions = statement<object>(
  `delete from submissions where created_at < ${NOW} - interval '1 hour'`,
);
