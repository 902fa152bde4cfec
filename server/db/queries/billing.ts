import { NOW, statement } from '../statement';

/** A billing account, as its source names it. */
export interface AccountRef {
  sourceId: string;
  account: string;
}

/** Gives no row when the account feeds another product. */
export const attachAccount = statement<
  AccountRef & { productId: string; linkedAt?: Date },
  { id: string }
>(`
  insert into billing_accounts as known (source_id, account, owner_id, product_id, linked_at)
  select $sourceId, $account, owner_id, id, $linkedAt::timestamptz
  from products where id = $productId
  on conflict (source_id, account) do update
  set owner_id = excluded.owner_id,
    product_id = excluded.product_id,
    linked_at = greatest(known.linked_at, excluded.linked_at)
  where known.product_id is null or known.product_id = excluded.product_id
  returning id`);

// A sync dated in the future would keep a silent account counting.
export const advanceSync = statement<{ id: string; timestamp: string }>(`
  update billing_accounts
  set synced_at = greatest(synced_at, least($timestamp::timestamptz, ${NOW}))
  where id = $id`);

export interface EventRow {
  webhook_id: string;
  type: string;
  effective_at: string;
  subject?: string;
  monthly_cents?: number;
  discounted_cents?: number;
  discount_until?: string | null;
  ends_at?: string | null;
  reported?: object;
}

export interface Storing {
  productId: string | null;
  isNew: boolean;
  /** The account's row lock keeps this from changing before the commit. */
  isSynced: boolean;
}

/** Gives no row for an unlinked account, but for a repeat or its unlinking. */
export const insertEvents = statement<AccountRef & { rows: string }, Storing>(`
  with target as (
    select id, product_id, synced_at from billing_accounts
    where source_id = $sourceId and account = $account
    for share
  ), arrived as (
    select * from json_populate_recordset(null::billing_events, $rows::json)
  ), stored as (
    insert into billing_events
    select target.id, webhook_id, type, effective_at, subject, monthly_cents,
      discounted_cents, discount_until, ends_at, reported
    from target, arrived
    where target.product_id is not null or type = 'account.unlinked'
    on conflict do nothing
    returning true
  )
  select product_id as "productId", exists (select from stored) as "isNew",
    synced_at is not null as "isSynced"
  from target
  where product_id is not null or exists (select from stored) or exists (
    select from billing_events
    where account_id = target.id
      and webhook_id = any (array(select webhook_id from arrived)))`);

export interface ConnectionRow extends AccountRef {
  id: string;
  productId: string;
  productName: string;
  lastHeardAt: Date | null;
  counting: boolean;
}

export const connectionsOf = statement<{ userId: string }, ConnectionRow>(`
  select linked.id, source_id as "sourceId", account, product.id as "productId",
    product.name as "productName", synced_at as "lastHeardAt", counting
  from billing_accounts linked join products product on product.id = linked.product_id
  where linked.owner_id = $userId
  order by product.id, linked.id`);
