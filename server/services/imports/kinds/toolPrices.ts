import { savePriceChange } from '../../stacks/catalog';
import { readDate, readMonthlyPrice, readText } from '../cells';
import {
  type ImportKind,
  optional,
  required,
  rowByRow,
  type RowOf,
} from '../importKind';

const columns = {
  tool: required(readText),
  date: required(readDate),
  'old price': required(readMonthlyPrice, 'oldPrice'),
  'new price': required(readMonthlyPrice, 'newPrice'),
  note: optional(readText),
};

export const toolPrices: ImportKind<RowOf<typeof columns>> = {
  columns,
  keyOf: row => `${row.tool} on ${row.date}`,
  save: rowByRow((context, row) =>
    savePriceChange(context, {
      ...row,
      oldPrice: row['old price'],
      newPrice: row['new price'],
    }),
  ),
};
