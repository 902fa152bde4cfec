// Builds markdown from plain text. All of the text is escaped, so no name in it
// can become formatting, a link or a new table cell.

// Inline marks, then what makes a reader turn an address into a link.
const MEANINGFUL = /[\\`*_[\]<>|~&#]|\/(?=\/)|@|(?<=www)\./gi;

const escape = (text: string): string =>
  text.replace(/\s+/g, ' ').replace(MEANINGFUL, '\\$&');

export const heading = (level: number, text: string): string =>
  `${'#'.repeat(level)} ${escape(text)}`;

const LIST_MARKER = /^[+-]|(?<=^\d+)[.)]/;

export const paragraph = (text: string): string =>
  escape(text).replace(LIST_MARKER, '\\$&');

export interface Column<Row> {
  title: string;
  cell: (row: Row) => string;
  isFigure?: boolean;
}

const tableLine = (cells: string[]): string => `| ${cells.join(' | ')} |`;

export const table = <Row>(columns: Column<Row>[], rows: Row[]): string =>
  [
    columns.map(({ title }) => escape(title)),
    columns.map(({ isFigure }) => (isFigure ? '--:' : '---')),
    ...rows.map(row => columns.map(({ cell }) => escape(cell(row)))),
  ]
    .map(tableLine)
    .join('\n');
