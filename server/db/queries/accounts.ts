import type { User } from '@knotyard/contract/api/people';
import { type JsonText, statement } from '../statement';
import { isoInstant, jsonObject } from './json';
import { personFields, roleOf } from './presenters';

export const accountById = statement<{ userId: string }, JsonText<User>>(`
  select ${jsonObject<User>({
    ...personFields('users'),
    authId: 'users.auth_id',
    email: 'users.email',
    role: roleOf('users'),
    knots: 'users.knots',
    profileChosen: 'users.profile_chosen',
    createdAt: isoInstant('users.created_at'),
  })}
  from users where id = $userId`);

/** Held until the transaction ends. */
export const lockAddress = statement<{ emailHash: string }>(
  'select pg_advisory_xact_lock(hashtextextended($emailHash, 0))',
);

/** A row if the user has anything that deleting them would lose. */
export const anyBelonging = statement<{ userId: string }, object>(`
  select from products where owner_id = $userId
  union all select from threads where author_id = $userId
  union all select from posts where author_id = $userId
  union all select from articles where author_id = $userId
  union all select from investors where user_id = $userId
  union all select from votes where user_id = $userId
  union all select from blocks where $userId in (blocker_id, blocked_id)
  union all select from inbox_entries where user_id = $userId
  union all select from reports where accused_id = $userId
  limit 1`);

// The limiter stamps its rows with real time, not with the handed-in clock.
export const deleteLapsedRateLimits = statement<object>(
  'delete from rate_limits where expire < extract(epoch from now()) * 1000',
);
