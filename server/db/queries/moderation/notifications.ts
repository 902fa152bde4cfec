import { statement } from '../../statement';

const isRemoved = (alias: string): string =>
  `${alias}.hidden_by is not distinct from 'operator'`;

export const syncProductNotifications = statement<{
  productId: string;
  targetRefs: string[];
}>(`
  update notifications set hidden = ${isRemoved('product')}
  from products product
  where product.id = $productId
    and user_id = product.owner_id and target_ref = any($targetRefs::text[])`);

/** A reply notification stays visible while its actor has a post in the thread. */
export const syncThreadNotifications = statement<{
  threadId: string;
  targetRef: string;
}>(`
  update notifications set hidden = ${isRemoved('thread')} or not exists (
    select from posts post
    where post.thread_id = thread.id and post.author_id = actor_id
      and not (${isRemoved('post')}))
  from threads thread
  where thread.id = $threadId
    and user_id = thread.author_id and target_ref = $targetRef`);
