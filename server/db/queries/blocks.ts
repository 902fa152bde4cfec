import type { Block } from '@knotyard/contract/api/blocks';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { type JsonText, NOW, statement } from '../statement';
import { isoInstant, jsonArray, jsonObject } from './json';
import { pageQuery } from './page';
import { personFields } from './presenters';

const hasBlocked = (blockerId: string, blockedId: string): string =>
  `exists (select from blocks
    where blocker_id = ${blockerId} and blocked_id = ${blockedId})`;

export const eitherBlocks = (userId: string, otherId: string): string =>
  `(${hasBlocked(userId, otherId)} or ${hasBlocked(otherId, userId)})`;

/** Everyone on the other side of a block: read once, to filter many rows. */
export const cutOffFrom = (userId: string): string => `(
  select blocked_id from blocks where blocker_id = ${userId}
  union all select blocker_id from blocks where blocked_id = ${userId})`;

export interface Pair {
  userId: string;
  otherId: string;
}

/** Puts two people's sends and blocks in order, so none slips past a block. */
export const lockPair = statement<Pair, object>(`
  select pg_advisory_xact_lock(hashtextextended(
    least($userId::bigint, $otherId::bigint) || ' and ' ||
    greatest($userId::bigint, $otherId::bigint), 0))`);

const blockJson = jsonObject<Block>({
  blockerId: 'block.blocker_id::text',
  blockedId: 'block.blocked_id::text',
  createdAt: isoInstant('block.created_at'),
  person: jsonObject(personFields('person')),
});

// The update changes nothing: it makes a repeat return the first row.
export const insertBlock = statement<Pair, { block: Block }>(`
  with block as (
    insert into blocks (blocker_id, blocked_id, created_at)
    select $userId, id, ${NOW} from users where id = $otherId
    on conflict (blocker_id, blocked_id) do update set created_at = blocks.created_at
    returning *
  )
  select ${blockJson} as block
  from block join users person on person.id = block.blocked_id`);

export const deleteBlock = statement<Pair>(
  'delete from blocks where blocker_id = $userId and blocked_id = $otherId',
);

export const blockPages = pageQuery<{ userId: string }, AnswerOf<'listBlocks'>>(
  {
    item: blockJson,
    from: 'blocks block join users person on person.id = block.blocked_id',
    where: 'block.blocker_id = $userId',
    key: { 'block.created_at': 'timestamptz', 'block.blocked_id': 'bigint' },
    direction: 'desc',
  },
);

export const idsBlockedBy = statement<
  { userId: string },
  JsonText<AnswerOf<'getBlockedIds'>>
>(`
  select ${jsonObject<AnswerOf<'getBlockedIds'>>({
    ids: jsonArray(
      'blocked_id::text',
      'from blocks where blocker_id = $userId',
    ),
  })}`);
