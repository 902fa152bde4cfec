/** The month that lies `months` from a YYYY-MM expression. */
export const monthsFrom = (month: string, months: number): string =>
  `to_char((${month} || '-01')::date + interval '${months} months', 'YYYY-MM')`;

// Of two short uses side by side, only the one that ended later replaced the other.
const TAKEN_IS_LATER = `(taken.until is null
  or (taken.until, taken.since) > (dropped.until, dropped.since))`;

/** Every switch by a product in view, dated by the later of its two steps. */
export const SWITCHES = `(
  select dropped.id as usage_id, dropped.product_id,
    dropped.tool_id as from_id, taken.tool_id as to_id,
    greatest(dropped.until, taken.since) as month
  from tool_usages dropped
  join tool_usages taken on taken.product_id = dropped.product_id
  join tools old_tool on old_tool.id = dropped.tool_id
  join tools new_tool on new_tool.id = taken.tool_id
  where dropped.until is not null and dropped.standing is not null
    and taken.tool_id <> dropped.tool_id
    and new_tool.category = old_tool.category and old_tool.category <> $unsorted::text
    and taken.since between ${monthsFrom('dropped.until', -1)} and ${monthsFrom('dropped.until', 1)}
    and ${TAKEN_IS_LATER}
) switch`;

export const toolName = (id: string): string =>
  `(select name from tools where tools.id = ${id})`;
