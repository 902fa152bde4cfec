import { statement } from '../statement';

export interface Reaching {
  threshold: number;
  reachedAt: Date;
}

interface Backing {
  productId: string;
  /** The accounts that are counting now. */
  accountHashes: string[];
}

export interface MilestoneRecord extends Reaching {
  id: string;
  /** Whether every account that it was reached with is counting still. */
  isFullyBacked: boolean;
}

export const milestonesOf = statement<Backing, MilestoneRecord>(`
  select id, threshold, reached_at as "reachedAt", not exists (
    select from milestone_backers
    where product_id = milestone.product_id and threshold = milestone.threshold
      and account_hash <> all ($accountHashes::text[])
  ) as "isFullyBacked"
  from milestones milestone
  where product_id = $productId`);

export const insertMilestone = statement<
  Backing & Reaching,
  { id: string; wasAnnounced: boolean; wasEarnedElsewhere: boolean }
>(`
  with backers as (
    insert into milestone_backers (account_hash, threshold, product_id)
    select unnest($accountHashes::text[]), $threshold::integer, $productId::bigint
    on conflict do nothing
  )
  insert into milestones (product_id, threshold, reached_at)
  values ($productId, $threshold, $reachedAt)
  returning id,
    exists (
      select from milestone_backers
      where product_id = $productId and threshold = $threshold
    ) as "wasAnnounced",
    exists (
      select from milestone_backers
      where account_hash = any ($accountHashes) and threshold = $threshold
        and product_id is distinct from $productId
    ) as "wasEarnedElsewhere"`);

export const redateMilestone = statement<{ id: string; reachedAt: Date }>(
  'update milestones set reached_at = $reachedAt where id = $id',
);

export const deleteMilestone = statement<{ id: string }>(
  'delete from milestones where id = $id',
);
