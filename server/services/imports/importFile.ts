import { lockImports } from '../../db/queries/imports';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { refreshStackFigures } from '../stacks/refresh';
import type { ImportKind } from './importKind';
import { investors } from './kinds/investors';
import { jobs } from './kinds/jobs';
import { products } from './kinds/products';
import { toolPrices } from './kinds/toolPrices';
import { tools } from './kinds/tools';
import { type Fault, type ReadRow, readRows } from './readRows';
import { readTable } from './table';

export const IMPORT_KINDS = new Map<string, ImportKind>(
  Object.entries({
    products,
    tools,
    'tool-prices': toolPrices,
    investors,
    jobs,
  }),
);

export interface ImportResult {
  rowCount: number;
  ignoredHeadings: string[];
}

const refuseFile = (faults: Fault[]): Refusal => {
  const lines = faults
    .toSorted((one, other) => one.row - other.row)
    .map(({ row, column, message }) =>
      column ? `Row ${row}, ${column}: ${message}` : `Row ${row}: ${message}`,
    );
  return new Refusal('invalid', [...lines, 'Nothing was imported.'].join('\n'));
};

const saveRow = async (
  context: Context,
  kind: ImportKind,
  { number, values }: ReadRow,
): Promise<Fault[]> => {
  try {
    await kind.save(context, values);
    return [];
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const columns = Object.entries(kind.columns);
    return Object.entries(error.details.faults ?? { '': error.message }).map(
      ([path, message]) => ({
        row: number,
        column: columns.find(
          ([heading, { field = heading }]) => path.split('.')[0] === field,
        )?.[0],
        message,
      }),
    );
  }
};

/** Saves every row of a CSV file, or refuses it whole with all its faults. */
export const importFile = async (
  context: Context,
  kind: ImportKind,
  bytes: Uint8Array,
  onProgress?: (done: number, total: number) => void,
): Promise<ImportResult> => {
  const headings = Object.keys(kind.columns);
  const table = readTable(bytes, {
    required: headings.filter(heading => !kind.columns[heading]?.isOptional),
    optional: headings.filter(heading => kind.columns[heading]?.isOptional),
  });
  const { rows, faults } = readRows(kind, table.rows);

  await context.db.transaction(async () => {
    await context.db.query(lockImports, {});
    for (const [index, row] of rows.entries()) {
      const rowFaults = await saveRow(context, kind, row).catch(error => {
        // A fault that a constraint found has ended the transaction.
        throw faults.length > 0 ? refuseFile(faults) : error;
      });
      faults.push(...rowFaults);
      onProgress?.(index + 1, rows.length);
    }
    if (faults.length > 0) {
      throw refuseFile(faults);
    }
    await kind.finish?.(context);
  });
  await refreshStackFigures(context);
  return { rowCount: rows.length, ignoredHeadings: table.ignoredHeadings };
};
