import { isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import { Refusal } from '../refusal';

const SEPARATORS = [',', ';', '\t', '|'];
const LINE_ENDS = ['\r\n', '\n', '\r'];
const LINES_SEARCHED_FOR_HEADER = 30;

interface Columns {
  required: string[];
  optional: string[];
}

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Partial<Record<string, string>>;
  /** True when it has a value to the right of the last heading. */
  overflows: boolean;
}

interface Table {
  rows: TableRow[];
  ignoredHeadings: string[];
}

const decodeUtf8 = (bytes: Uint8Array): string => {
  // UTF-16 without a byte-order mark can be valid UTF-8, but contains NUL bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new Refusal(
      'invalid',
      'This file isn’t UTF-8 text. Save it as “CSV UTF-8”.',
    );
  }
  return new TextDecoder().decode(bytes).normalize();
};

const keyOf = (heading: string): string =>
  heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const missingFrom = (headings: string[], required: string[]): string[] => {
  const keys = headings.map(keyOf);
  return required.filter(name => !keys.includes(keyOf(name)));
};

/** The separator by which some line near the top is a whole header. */
const findSeparator = (text: string, required: string[]): string => {
  let fewestMissing = required;
  for (const line of text.split(/[\r\n]+/, LINES_SEARCHED_FOR_HEADER)) {
    for (const separator of SEPARATORS) {
      const missing = missingFrom(line.split(separator), required);
      if (missing.length === 0) {
        return separator;
      }
      if (missing.length < fewestMissing.length) {
        fewestMissing = missing;
      }
    }
  }
  throw new Refusal(
    'invalid',
    `The header row has no column for: ${fewestMissing.join(', ')}.`,
  );
};

const splitRecords = (text: string, delimiter: string): string[][] => {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: LINE_ENDS,
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
    });
  } catch (error) {
    const { records, message } = error as Error & { records: number };
    throw new Refusal(
      'invalid',
      `Row ${records + 1} has a stray quotation mark. ${message}.`,
    );
  }
};

export const readTable = (
  bytes: Uint8Array,
  { required, optional }: Columns,
): Table => {
  const text = decodeUtf8(bytes);
  const records = splitRecords(text, findSeparator(text, required));
  const isHeader = (record: string[]): boolean =>
    missingFrom(record, required).length === 0;
  const headerIndex = records.findIndex(isHeader);
  const headings = records[headerIndex];
  if (!headings) {
    throw new Refusal(
      'invalid',
      'The header row is all in one cell. Give each column its own.',
    );
  }

  const names = headings.map(heading =>
    [...required, ...optional].find(name => keyOf(name) === keyOf(heading)),
  );
  const repeated = names.find(
    (name, index) => name && names.indexOf(name) < index,
  );
  if (repeated) {
    throw new Refusal(
      'invalid',
      `The header row has two columns for: ${repeated}.`,
    );
  }

  const width = headings.findLastIndex(Boolean) + 1;
  const rows = records.flatMap((record, index) =>
    index > headerIndex && record.some(cell => cell.trim()) && !isHeader(record)
      ? {
          number: index + 1,
          cells: Object.fromEntries(
            names.map((name, column) => [name, record[column]?.trim()]),
          ),
          overflows: record.slice(width).some(Boolean),
        }
      : [],
  );
  return {
    rows,
    ignoredHeadings: headings.filter(
      (heading, index) => heading && !names[index],
    ),
  };
};
