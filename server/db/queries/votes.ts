import {
  type VoteTally,
  type VoteTargetType,
  voteTargetType,
} from '@knotyard/contract/api/votes';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { type JsonText, NOW, statement, TODAY } from '../statement';
import { jsonArray, jsonObject } from './json';
import { tallyFields } from './presenters';

export interface VotableTarget extends VoteTally {
  ownerId: string;
  /** True of a launch whose day is over, until its rank has been frozen. */
  awaitsClosing: boolean;
}

const forEachType = <Value>(
  build: (type: VoteTargetType) => Value,
): Record<VoteTargetType, Value> =>
  Object.fromEntries(
    voteTargetType.options.map(type => [type, build(type)]),
  ) as Record<VoteTargetType, Value>;

const IN_VIEW: Record<VoteTargetType, string> = {
  launch: `launches target join products product on product.id = target.product_id
    where product.hidden_by is null and target.launch_date <= ${TODAY}`,
  thread: 'threads target where target.hidden_by is null',
  post: `posts target join threads thread on thread.id = target.thread_id
    where target.hidden_by is null and thread.hidden_by is null`,
};

export const votableTargets = forEachType(type =>
  statement<{ targetId: string }, JsonText<VotableTarget>>(`
    select ${jsonObject<VotableTarget>({
      ...tallyFields('target'),
      ...(type === 'launch'
        ? {
            ownerId: 'product.owner_id::text',
            awaitsClosing: `final_rank is null and launch_date < ${TODAY}`,
          }
        : { ownerId: 'target.author_id::text', awaitsClosing: 'false' }),
    })}
    from ${IN_VIEW[type]} and target.id = $targetId`),
);

interface VoteBatch {
  userIds: string[];
  targetType: VoteTargetType;
  targetId: string;
}

// Both statements lock rows in user order, so that batches can't deadlock.

export const insertVotes = statement<
  VoteBatch & { ownerId: string; knots: number }
>(`
  with vote as (
    insert into votes (user_id, target_type, target_id, created_at)
    select user_id, $targetType::text, $targetId::bigint, ${NOW}
    from unnest($userIds::bigint[]) user_id
    where lock_and_check_vote(user_id, $targetType, $targetId)
    order by user_id
    on conflict do nothing
    returning id, user_id
  )
  insert into knot_entries (cause_type, cause_id, user_id, amount, earned_on)
  select 'vote', id, $ownerId::bigint, $knots, ${TODAY}
  from vote where user_id <> $ownerId::bigint`);

export const deleteVotes = statement<VoteBatch>(`
  delete from votes where id = any (array(
    select id from votes
    where user_id = any ($userIds::bigint[])
      and (target_type, target_id) = ($targetType, $targetId) and lock_votes_shared()
    order by user_id for update))`);

export const votesOfUser = statement<
  { userId: string },
  JsonText<AnswerOf<'getMyVotes'>>
>(`
  select ${jsonObject(
    forEachType(type =>
      jsonArray(
        'target_id::text',
        `from votes where user_id = $userId and target_type = '${type}'`,
      ),
    ),
  )}`);
