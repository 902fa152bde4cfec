import type { TimelineEvent } from '@knotyard/contract/api/products';
import { TODAY } from '../statement';
import { jsonArray, jsonObject } from './json';

const launches = (product: string): string => `
  select launch_date, 'launch',
    'Launched on Knotyard' || coalesce(', #' || final_rank || ' of the day', '')
  from launches
  where product_id = ${product}.id and launch_date <= ${TODAY}`;

const milestones = (product: string): string => `
  select (reached_at at time zone 'UTC')::date, 'milestone',
    'Passed $' || threshold / 1000 || 'K MRR'
  from milestones
  where product_id = ${product}.id and ${product}.verified_mrr is not null`;

const toolsThat = (change: string): string =>
  `string_agg(tool.name, ', ' order by usage.id) filter (where ${change})`;

const stackChanges = (product: string): string => `
  select (change.month || '-01')::date, 'stack_change',
    concat_ws('. ',
      'Started using ' || ${toolsThat('change.started')},
      'Stopped using ' || ${toolsThat('not change.started')})
  from tool_usages usage
  join tools tool on tool.id = usage.tool_id,
  lateral (values (usage.since, true), (usage.until, false)) change (month, started)
  where usage.product_id = ${product}.id and change.month is not null
  group by change.month`;

const notes = (product: string): string => `
  select date, 'note', text from timeline_notes where product_id = ${product}.id`;

/** Only notes are stored: the rest is read from its cause, so it can't drift. */
export const timelineOf = (product: string): string =>
  jsonArray(
    jsonObject<TimelineEvent>({
      productId: `${product}.id::text`,
      date: 'event.date',
      kind: 'event.kind',
      text: 'event.text',
    }),
    `from (${[launches, milestones, stackChanges, notes]
      .map(events => events(product))
      .join(' union all ')}) event (date, kind, text)
    order by event.date desc, event.kind, length(event.text) desc`,
  );
