import {
  AFTERMATH_MONTHS,
  type CostBand,
  type FollowedPriceChange,
  type SwitchFlow,
  type SwitchFlows,
  type ToolPage,
  type ToolRef,
  type ToolSwitch,
} from '@knotyard/contract/api/tools';
import { statement } from '../statement';
import { bandOf, medianOf } from './bands';
import { type Fields, jsonArray, jsonObject } from './json';
import { monthsFrom, SWITCHES, toolName } from './switches';
import { FIRST_RECENT_MONTH, THIS_MONTH } from './tools';

const COMMONEST_SWITCHES = 8;
const COMMONEST_DESTINATIONS = 3;

export const lockFigures = statement<object, object>(
  "select pg_advisory_xact_lock(hashtext('stack figures'))",
);

/**
 * A null `toolId` stands for the figures of the MRR bands. A tool that is being
 * edited is left for next time, since waiting for an import could deadlock it.
 */
export const takeStaleFigures = statement<object, { toolId: string | null }>(`
  with held as (
    select id from tools where id in (
      select tool_id from stale_figures
      union
      select tool_id from tool_figures where month <> (select ${THIS_MONTH}))
    for no key update skip locked
  ), cleared as (
    delete from stale_figures
    where tool_id in (select id from held)
      or not exists (select from tools where id = tool_id)
    returning tool_id
  )
  select id as "toolId" from held union select tool_id from cleared`);

interface Batch {
  toolIds: string[];
  unsorted: string;
}

const IN_BATCH = '= any($toolIds::bigint[])';

export const storeProductCounts = statement<Batch>(`
  with counted as materialized (
    select id, (
      select count(standing) from tool_usages where tool_id = tools.id and until is null
    ) as products
    from tools where id ${IN_BATCH}
  )
  update tools set product_count = counted.products from counted
  where tools.id = counted.id and product_count <> counted.products`);

const toolRefFields = (id: string): Fields<ToolRef> => ({
  id: `${id}::text`,
  name: toolName(id),
});

const flowWhere = (condition: string): string =>
  jsonObject<SwitchFlow>({
    total: `(select coalesce(sum(products), 0) from monthly where ${condition})`,
    commonest: jsonArray(
      jsonObject<ToolSwitch>({
        from: jsonObject(toolRefFields('from_id')),
        to: jsonObject(toolRefFields('to_id')),
        count: 'sum(products)',
        month: '(array_agg(month order by products desc, month desc))[1]',
        countInMonth: 'max(products)',
      }),
      `from monthly where ${condition} group by from_id, to_id
      order by sum(products) desc, max(month) desc, from_id, to_id
      limit ${COMMONEST_SWITCHES}`,
    ),
  });

const flowsWhere = (condition: string): string =>
  jsonObject<SwitchFlows>({
    in: flowWhere(`to_id = tool.id and ${condition}`),
    out: flowWhere(`from_id = tool.id and ${condition}`),
  });

const RECENT_START = `(select ${FIRST_RECENT_MONTH})`;

const switches = `(
  with monthly as (
    select from_id, to_id, month, count(distinct product_id) as products
    from (
      select * from ${SWITCHES} where from_id = tool.id
      union all
      select * from ${SWITCHES} where to_id = tool.id
    ) either_way
    group by from_id, to_id, month
  )
  select ${jsonObject<ToolPage['switches']>({
    recent: flowsWhere(`month >= ${RECENT_START}`),
    allTime: flowsWhere('true'),
  })})`;

const recentChange = `(
  select count(*) filter (where since >= ${RECENT_START})
    - count(*) filter (where until >= ${RECENT_START})
  from tool_usages where tool_id = tool.id and standing is not null)`;

const costBands = jsonArray(
  jsonObject<CostBand>({
    band: 'band',
    productCount: 'count(*)',
    medianCloudCost: `round((${medianOf('cloud_cost')})::numeric)`,
    medianEfficiency: medianOf('efficiency'),
  }),
  `from (
    select ${bandOf('verified_mrr')} as band, verified_mrr, cloud_cost, efficiency
    from tool_usages usage join products product on product.id = usage.product_id
    where usage.tool_id = tool.id and usage.until is null
      and usage.standing >= 0 and efficiency is not null
  ) costed
  group by band order by min(verified_mrr)`,
);

export const storeToolFigures = statement<Batch>(`
  insert into tool_figures (tool_id, month, recent_change, switches, cost_bands)
  select tool.id, ${THIS_MONTH}, ${recentChange}, ${switches}, ${costBands}
  from tools tool where tool.id ${IN_BATCH}
  on conflict (tool_id) do update
  set (month, recent_change, switches, cost_bands) =
    (excluded.month, excluded.recent_change, excluded.switches, excluded.cost_bands)`);

const CHANGE_MONTH = "to_char(change.date, 'YYYY-MM')";

export const storeAftermaths = statement<Batch>(`
  update tool_price_changes change set (left_count, left_for) = (
    with leavers as (
      select id, product_id from tool_usages
      where tool_id = change.tool_id and standing is not null
        and since <= ${CHANGE_MONTH}
        and until between ${CHANGE_MONTH} and ${monthsFrom(CHANGE_MONTH, AFTERMATH_MONTHS)}
    )
    select (select count(distinct product_id) from leavers), ${jsonArray(
      jsonObject<FollowedPriceChange['leftFor'][number]>({
        ...toolRefFields('to_id'),
        count: 'count(distinct product_id)',
      }),
      `from ${SWITCHES} where usage_id = any(array(select id from leavers))
      group by to_id order by count(distinct product_id) desc, to_id
      limit ${COMMONEST_DESTINATIONS}`,
    )}
  )
  where change.tool_id ${IN_BATCH}`);
