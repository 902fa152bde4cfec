import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../refusal';
import { type DayOrder, findDayOrder } from '../typed/day';
import { isBlankCell } from './cells';
import type { Column, ImportKind, Surroundings } from './importKind';
import type { TableRow } from './table';

export interface Fault {
  row: number;
  column?: string;
  message: string;
}

export interface ReadRow {
  number: number;
  values: Record<string, unknown>;
}

const readCell = (
  { read, isOptional }: Column<unknown>,
  typed: string,
  surroundings: Surroundings,
): unknown => {
  if (isOptional && isBlankCell(typed)) {
    return undefined;
  }
  if (!typed) {
    throw new Refusal('invalid', 'This can’t be empty.');
  }
  return read(typed, surroundings);
};

/** The rows that can be read, each once, and the faults of all the others. */
export const readRows = (
  kind: ImportKind,
  table: TableRow[],
): { rows: ReadRow[]; faults: Fault[] } => {
  const faults: Fault[] = [];
  const rows = new Map<string, ReadRow>();

  const dayOrders = new Map<string, DayOrder | undefined>();
  const dayOrderOf = (column: string): DayOrder | undefined => {
    if (!dayOrders.has(column)) {
      const dates = new Set(table.map(({ cells }) => cells[column] ?? ''));
      dayOrders.set(column, findDayOrder([...dates]));
    }
    return dayOrders.get(column);
  };

  for (const { number, cells, overflows } of table) {
    if (overflows) {
      faults.push({
        row: number,
        message:
          'This row has more cells than the header. Put quotes around a value that holds the separator.',
      });
      continue;
    }

    const faultsBefore = faults.length;
    const values: Record<string, unknown> = {};
    for (const [column, definition] of Object.entries(kind.columns)) {
      try {
        values[column] = readCell(definition, cells[column] ?? '', {
          cells,
          dayOrder: () => dayOrderOf(column),
        });
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        faults.push({ row: number, column, message: error.message });
      }
    }
    if (faults.length > faultsBefore) {
      continue;
    }

    const key = kind.keyOf(values).toLowerCase();
    const earlier = rows.get(key);
    if (!earlier) {
      rows.set(key, { number, values });
    } else if (!isDeepStrictEqual(earlier.values, values)) {
      faults.push({
        row: number,
        message: `Row ${earlier.number} is also “${key}”, with other values. Keep one of them.`,
      });
    }
  }
  return { rows: [...rows.values()], faults };
};
