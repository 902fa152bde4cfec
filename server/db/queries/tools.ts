import {
  type FollowedPriceChange,
  type PriceChange,
  RECENT_MONTHS,
  type StackPriceChange,
  type SwitchFlows,
  type Tool,
  type ToolPage,
} from '@knotyard/contract/api/tools';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { type JsonText, statement, TODAY } from '../statement';
import { type Fields, jsonArray, jsonObject } from './json';
import { type PageQuery, pageQuery } from './page';
import { productFields } from './presenters';
import { monthsFrom, toolName } from './switches';

const PRODUCTS_ON_PAGE = 5;
const PRICE_CHANGES_ON_DASHBOARD = 10;

export const THIS_MONTH = `to_char(${TODAY}, 'YYYY-MM')`;
export const FIRST_RECENT_MONTH = monthsFrom(THIS_MONTH, 1 - RECENT_MONTHS);

export const toolFields = (tool: string): Fields<Tool> => ({
  id: `${tool}.id::text`,
  name: `${tool}.name`,
  category: `${tool}.category`,
  productCount: `${tool}.product_count`,
});

const PRICE_CHANGE_FIELDS: Fields<PriceChange> = {
  id: 'change.id::text',
  toolId: 'change.tool_id::text',
  date: 'change.date',
  oldPrice: 'change.old_price',
  newPrice: 'change.new_price',
  note: 'change.note',
  changePct:
    '(change.new_price - change.old_price)::float8 * 100 / nullif(change.old_price, 0)',
};

export const NAMED_PRICE_CHANGE = jsonObject<StackPriceChange>({
  ...PRICE_CHANGE_FIELDS,
  toolName: toolName('change.tool_id'),
});

/**
 * Any founder can add a tool by typing a name. It is listed only while a
 * product in view uses it, or once an operator has sorted or priced it.
 */
const IS_LISTED = `(tool.product_count > 0 or tool.category <> $unsorted::text
  or exists (select from tool_price_changes where tool_id = tool.id))`;

// Hops along the index from one category to the next, reading one tool of each.
const CATEGORIES = `(
  with recursive categories (name) as (
    select ''
    union all
    select (
      select category from tools tool
      where category > categories.name and ${IS_LISTED}
      order by category limit 1)
    from categories where name is not null
  )
  select ${jsonArray('name', "from categories where name <> '' order by name = $unsorted, lower(name)")})`;

type ToolsQuery = PageQuery<
  { category?: string; unsorted: string },
  AnswerOf<'listTools'>
>;

const toolsWhere = (condition: string): ToolsQuery =>
  pageQuery({
    item: jsonObject(toolFields('tool')),
    from: 'tools tool',
    where: `${condition} and ${IS_LISTED}`,
    key: { '-tool.product_count': 'bigint', 'lower(tool.name)': 'text' },
    direction: 'asc',
    beside: { categories: CATEGORIES },
  });

export const toolPages = toolsWhere('true');
export const categoryPages = toolsWhere('tool.category = $category');

const USERS_OF_TOOL = {
  from: 'tool_usages usage join products product on product.id = usage.product_id',
  where:
    'usage.tool_id = $id and usage.until is null and usage.standing is not null',
};

export const toolProductPages = pageQuery<
  { id: string },
  AnswerOf<'listToolProducts'>
>({
  item: jsonObject(productFields('product')),
  ...USERS_OF_TOOL,
  key: { 'usage.standing': 'bigint', 'usage.product_id': 'bigint' },
  direction: 'desc',
});

const NO_SWITCHES: SwitchFlows = {
  in: { total: 0, commonest: [] },
  out: { total: 0, commonest: [] },
};

export const toolById = statement<{ id: string }, JsonText<ToolPage>>(`
  select ${jsonObject<ToolPage>({
    ...toolFields('tool'),
    recentChange: 'coalesce(figures.recent_change, 0)',
    products: jsonArray(
      jsonObject(productFields('product')),
      `from ${USERS_OF_TOOL.from} where ${USERS_OF_TOOL.where}
      order by usage.standing desc, usage.product_id desc limit ${PRODUCTS_ON_PAGE}`,
    ),
    switches: `coalesce(figures.switches,
      '${JSON.stringify({ recent: NO_SWITCHES, allTime: NO_SWITCHES })}')`,
    priceChanges: jsonArray(
      jsonObject<FollowedPriceChange>({
        ...PRICE_CHANGE_FIELDS,
        leftCount: 'change.left_count',
        leftFor: 'change.left_for',
      }),
      'from tool_price_changes change where change.tool_id = $id order by change.date desc',
    ),
    costBands: "coalesce(figures.cost_bands, '[]')",
  })}
  from tools tool left join tool_figures figures on figures.tool_id = tool.id
  where tool.id = $id`);

/** Recent and announced `StackPriceChange`s of the tools that a product uses. */
export const stackPriceChangesOf = (product: string): string =>
  jsonArray(
    NAMED_PRICE_CHANGE,
    `from tool_usages usage
    join tool_price_changes change on change.tool_id = usage.tool_id
    where usage.product_id = ${product}.id and usage.until is null
      and change.date >= (${FIRST_RECENT_MONTH} || '-01')::date
    order by change.date desc, change.id limit ${PRICE_CHANGES_ON_DASHBOARD}`,
  );
