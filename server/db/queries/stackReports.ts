import type { StackReport } from '@knotyard/contract/api/stackReports';
import type { StackPriceChange } from '@knotyard/contract/api/tools';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { type JsonText, statement } from '../statement';
import { openingOf } from './community/writing';
import { type Fields, jsonArray, jsonObject } from './json';
import { pageQuery } from './page';
import { SWITCHES, toolName } from './switches';
import { NAMED_PRICE_CHANGE } from './tools';

const LEADERS_IN_CATEGORY = 3;
const MOVERS = 5;
const COMMONEST_SWITCHES = 10;

const LIST_FIELDS: Fields<StackReport> = {
  id: 'id::text',
  month: 'month',
  title: 'title',
  summary: 'summary',
  body: openingOf('body'),
};

export const stackReportPages = pageQuery<object, AnswerOf<'listStackReports'>>(
  {
    item: jsonObject(LIST_FIELDS),
    from: 'stack_reports',
    where: 'true',
    key: { month: 'text' },
    direction: 'desc',
  },
);

export const stackReportById = statement<
  { id: string },
  JsonText<StackReport>
>(`
  select ${jsonObject<StackReport>({ ...LIST_FIELDS, body: 'body' })}
  from stack_reports where id = $id`);

/** The first month with both a listed product and a tool in use. */
export const firstStackMonth = statement<object, { month: string }>(`
  select greatest(min(since), (
    select to_char(min(created_at) at time zone 'UTC', 'YYYY-MM') from products
  )) as month
  from tool_usages where standing is not null having count(*) > 0`);

export interface ToolInMonth {
  name: string;
  category: string;
  /** Products using it as the month ended. */
  products: number;
  change: number;
}

export interface SwitchInMonth {
  from: string;
  to: string;
  products: number;
}

export interface StackMonth {
  month: string;
  productCount: number;
  toolCount: number;
  switchCount: number;
  /** The first few of each category, most used first. */
  leaders: ToolInMonth[];
  risers: ToolInMonth[];
  fallers: ToolInMonth[];
  switches: SwitchInMonth[];
  priceChanges: StackPriceChange[];
}

const MONTH = '$month::text';
const IN_USE = `since <= ${MONTH} and (until is null or until > ${MONTH})`;

const toolsWhere = (rest: string): string =>
  jsonArray(
    jsonObject<ToolInMonth>({
      name: 'name',
      category: 'category',
      products: 'products',
      change: 'change',
    }),
    `from ranked where ${rest}`,
  );

export const stackMonth = statement<
  { month: string; unsorted: string },
  { figures: StackMonth }
>(`
  with tallies as (
    select tool_id as id,
      count(*) filter (where ${IN_USE}) as products,
      count(*) filter (where since = ${MONTH}) - count(*) filter (where until = ${MONTH}) as change
    from tool_usages where standing is not null
    group by tool_id
  ), ranked as (
    select name, category, products, change,
      row_number() over (partition by category order by products desc, lower(name)) as place
    from tallies join tools using (id)
  ), moves as (
    select from_id, to_id, count(distinct product_id) as products
    from ${SWITCHES} where month = ${MONTH}
    group by from_id, to_id
  )
  select ${jsonObject<StackMonth>({
    month: MONTH,
    productCount: `(select count(distinct product_id) from tool_usages
      where standing is not null and ${IN_USE})`,
    toolCount: '(select count(*) from tallies where products > 0)',
    switchCount: '(select coalesce(sum(products), 0) from moves)',
    leaders: toolsWhere(
      `products > 0 and place <= ${LEADERS_IN_CATEGORY} order by products desc, lower(name)`,
    ),
    risers: toolsWhere(
      `change > 0 order by change desc, lower(name) limit ${MOVERS}`,
    ),
    fallers: toolsWhere(
      `change < 0 order by change, lower(name) limit ${MOVERS}`,
    ),
    switches: jsonArray(
      jsonObject<SwitchInMonth>({
        from: toolName('from_id'),
        to: toolName('to_id'),
        products: 'products',
      }),
      `from moves order by products desc, from_id, to_id limit ${COMMONEST_SWITCHES}`,
    ),
    priceChanges: jsonArray(
      NAMED_PRICE_CHANGE,
      `from tool_price_changes change where to_char(change.date, 'YYYY-MM') = ${MONTH}
      order by change.date, change.id`,
    ),
  })} as figures`);
