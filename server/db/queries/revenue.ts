import { NOW, statement } from '../statement';

/** From this moment, in epoch milliseconds, until the next step, MRR is this. */
export type MrrStep = [from: number, mrrCents: number];

/**
 * Every change in the accounts' summed MRR, oldest first, future ones too. A
 * subscription's state holds until it ends or the next one replaces it, first
 * at its discounted price and then at its full one.
 */
export const mrrSteps = statement<
  { accountIds: string[] },
  { steps: MrrStep[] }
>(`
  with state as (
    select effective_at, monthly_cents, discounted_cents,
      coalesce(discount_until, 'infinity') as discount_until,
      least(ends_at, lead(effective_at) over succession, 'infinity') as until
    from billing_events
    where account_id = any ($accountIds::bigint[]) and type = 'subscription.changed'
    window succession as (partition by account_id, subject order by effective_at, webhook_id)
  ), step as (
    select change.at, sum(sum(change.cents)) over (order by change.at) as mrr
    from state,
    lateral (values
      (effective_at, least(discount_until, until), discounted_cents),
      (greatest(effective_at, discount_until), until, monthly_cents)
    ) price (since, until, cents),
    lateral (values (price.since, price.cents), (price.until, -price.cents)) change (at, cents)
    where price.since < price.until and isfinite(change.at)
    group by change.at
    having sum(change.cents) <> 0
  )
  select to_json(array(
    select array[floor(extract(epoch from at) * 1000), mrr] from step order by at
  )) as steps`);

export const latestCosts = statement<
  { accountIds: string[] },
  { cents: string }
>(`
  select distinct on (account_id) monthly_cents as cents
  from billing_events
  where account_id = any ($accountIds::bigint[]) and type = 'cost.reported'
  order by account_id, subject desc, effective_at desc, webhook_id desc`);

export const replaceMrrPoints = statement<{
  productId: string;
  points: string;
}>(`
  with point as (
    select * from json_to_recordset($points::json) as (month text, "mrrCents" bigint)
  ), dropped as (
    delete from mrr_points
    where product_id = $productId and month not in (select month from point)
  )
  insert into mrr_points (product_id, month, mrr_cents)
  select $productId::bigint, month, "mrrCents" from point
  except select product_id, month, mrr_cents from mrr_points where product_id = $productId
  on conflict (product_id, month) do update set mrr_cents = excluded.mrr_cents`);

export const scheduleRefresh = statement<{ productId: string; dueAt: Date }>(`
  insert into revenue_schedule (product_id, due_at) values ($productId, $dueAt)
  on conflict (product_id) do update set due_at = excluded.due_at`);

export const claimDueRefreshes = statement<
  { limit: number },
  { productId: string }
>(`
  delete from revenue_schedule
  where product_id = any (array(
    select product_id from revenue_schedule where due_at <= ${NOW}
    order by due_at limit $limit
    for update skip locked))
  returning product_id as "productId"`);
