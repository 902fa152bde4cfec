import { saveTool } from '../../stacks/catalog';
import { readText } from '../cells';
import { type ImportKind, required, rowByRow, type RowOf } from '../importKind';

const columns = { name: required(readText), category: required(readText) };

export const tools: ImportKind<RowOf<typeof columns>> = {
  columns,
  keyOf: row => row.name,
  save: rowByRow(saveTool),
};
