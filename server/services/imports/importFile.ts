import {
  lockImports,
  runBulkTransaction,
  withSavepoint,
} from '../../db/queries/imports';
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

const BATCH_SIZE = 500;

export const IMPORT_KINDS = new Map<string, ImportKind>(
  Object.entries({
    products,
    tools,
    'tool-prices': toolPrices,
    investors,
    jobs,
  }),
);

interface ImportResult {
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

const faultsOf = (
  { columns }: ImportKind,
  row: number,
  { message, details }: Refusal,
): Fault[] =>
  Object.entries(details.faults ?? { '': message }).map(([path, fault]) => ({
    row,
    column: Object.keys(columns).find(
      heading => (columns[heading]?.field ?? heading) === path.split('.')[0],
    ),
    message: fault,
  }));

/** A refused batch is undone and halved, until the rows at fault stand alone. */
const saveBatch = async (
  context: Context,
  kind: ImportKind,
  rows: ReadRow[],
): Promise<Fault[]> => {
  try {
    await withSavepoint(context.db, () =>
      kind.save(
        context,
        rows.map(({ values }) => values),
      ),
    );
    return [];
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    if (rows.length === 1) {
      return rows.flatMap(({ number }) => faultsOf(kind, number, error));
    }
    const half = Math.ceil(rows.length / 2);
    return [
      ...(await saveBatch(context, kind, rows.slice(0, half))),
      ...(await saveBatch(context, kind, rows.slice(half))),
    ];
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

  await runBulkTransaction(context.db, async () => {
    await context.db.query(lockImports, {});
    for (let done = 0; done < rows.length; done += BATCH_SIZE) {
      onProgress?.(done, rows.length);
      const batch = rows.slice(done, done + BATCH_SIZE);
      faults.push(...(await saveBatch(context, kind, batch)));
    }
    if (faults.length > 0) {
      throw refuseFile(faults);
    }
    await kind.finish?.(context);
  });
  await refreshStackFigures(context);
  return { rowCount: rows.length, ignoredHeadings: table.ignoredHeadings };
};
