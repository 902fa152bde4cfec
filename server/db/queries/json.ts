/** An SQL expression for each field, so that none is missed and none leaks. */
export type Fields<Shape> = { [Name in keyof Shape]-?: string };

export const jsonObject = <Shape>(fields: Fields<Shape>): string => {
  const pairs = Object.entries<string>(fields).map(
    ([name, expression]) => `'${name}', ${expression}`,
  );
  return `json_build_object(${pairs.join(', ')})`;
};

/** `rest` is the query from its `from` on, with any `order by` and `limit`. */
export const jsonArray = (item: string, rest: string): string =>
  `to_json(array(select ${item} ${rest}))`;

export const isoInstant = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
