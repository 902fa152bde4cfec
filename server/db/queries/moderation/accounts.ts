import type { Person } from '@knotyard/contract/api/people';
import type { Page } from '@knotyard/contract/fields';
import { type JsonText, statement } from '../../statement';
import { isoInstant, jsonObject } from '../json';
import { pageQuery } from '../page';
import { personFields } from '../presenters';

/** SQL for a `Person`, or null if the `userId` expression matches no user. */
export const selectPersonJson = (userId: string): string =>
  `(select ${jsonObject(personFields('person'))} from users person where person.id = ${userId})`;

/** A `Person` with the private fields that operators may read. */
export interface Account extends Person {
  email: string | null;
  createdAt: string;
  suspendedAt: string | null;
  reportCount: number;
}

const ACCOUNT = jsonObject<Account>({
  ...personFields('account'),
  email: 'account.email',
  createdAt: isoInstant('account.created_at'),
  suspendedAt: isoInstant('account.suspended_at'),
  reportCount: '(select count(*) from reports where accused_id = account.id)',
});

export const accountForOperator = statement<
  { userId: string },
  JsonText<Account>
>(`select ${ACCOUNT} from users account where id = $userId`);

export const accountPages = pageQuery<
  { searchText: string; onlySuspended: boolean },
  Page<Account>
>({
  item: ACCOUNT,
  from: 'users account',
  where: `(suspended_at is not null or not $onlySuspended)
    and strpos(lower(concat_ws(' ', display_name, '@' || handle, email)), lower($searchText)) > 0`,
  key: { 'account.id': 'bigint' },
  direction: 'desc',
});

export const lockVotes = statement<object, object>(
  'select lock_votes_exclusive()',
);

export const deleteVotesByUser = statement<{ userId: string }>(
  'delete from votes where user_id = $userId',
);
