import type { Context } from '../context';
import type { DayOrder } from '../typed/day';

export interface Surroundings {
  /** The row's other cells, as they were typed. */
  cells: Partial<Record<string, string>>;
  /** The order of day and month that the rest of the column shows. */
  dayOrder: () => DayOrder | undefined;
}

export interface Column<Value> {
  read: (typed: string, surroundings: Surroundings) => Value;
  isOptional: boolean;
  /** What the services call it, so that their refusals find the column. */
  field?: string;
}

export const required = <Value>(
  read: Column<Value>['read'],
  field?: string,
): Column<Value> => ({ read, field, isOptional: false });

export const optional = <Value>(
  read: Column<Value>['read'],
  field?: string,
): Column<Value | undefined> => ({ read, field, isOptional: true });

export type RowOf<Columns> = {
  [Heading in keyof Columns]: Columns[Heading] extends Column<infer Value>
    ? Value
    : never;
};

export interface ImportKind<Row = Record<string, unknown>> {
  columns: { [Heading in keyof Row]: Column<Row[Heading]> };
  /** What a row is known again by. */
  keyOf(row: Row): string;
  save(context: Context, row: Row): Promise<unknown>;
  /** Runs once, after the last row and in the same transaction. */
  finish?(context: Context): Promise<void>;
}
