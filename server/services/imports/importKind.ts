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
  /** Saves a batch, in which no two rows have the same key. */
  save(context: Context, rows: Row[]): Promise<void>;
  /** Runs once, after the last row and in the same transaction. */
  finish?(context: Context): Promise<void>;
}

export const rowByRow =
  <Row>(
    save: (context: Context, row: Row) => Promise<unknown>,
  ): ImportKind<Row>['save'] =>
  async (context, rows) => {
    for (const row of rows) {
      await save(context, row);
    }
  };
