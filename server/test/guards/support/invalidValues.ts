import fc from 'fast-check';

const encodeCursor = values =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

/** Sent to every field on every run. */
export const COMMON_INVALID_VALUES = [
  'a\0b',
  'a\ud800b',
  2 ** 53 - 1,
  '2026-02-30',
  ['a', 'b'],
];

const EDGE_VALUES = [
  ...COMMON_INVALID_VALUES,
  ...[
    undefined,
    null,
    true,
    {},
    [],
    '',
    ' ',
    '\u200b',
    '\u0301',
    '🪢'.repeat(30),
  ],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 32 - 1, 1e308, 5e-324],
  ...['999999999999999', '9'.repeat(40), '1e400', '-0', 'NaN', '999999999999k'],
  ...[
    '0000-01-01',
    '1900-01-01',
    '2999-12-31',
    '9999-12-31',
    '2026-13',
    '1900-01',
    '2999-12',
  ],
  ...[
    '2026-02-30T00:00:00Z',
    '2026-03-14T00:00:00+23:59',
    '2999-12-31T23:59:59.999999999-15:00',
  ],
  ...[
    '__proto__',
    'constructor',
    '%',
    '%zz',
    '\\',
    '$1',
    '$now',
    ':id',
    "a':* & !(",
    '?',
  ],
  ...['//', '/\\', '/%', '/\ud800', 'https://', 'a@b', 'x'.repeat(3000)],
];

const edgeValue = fc.constantFrom(...EDGE_VALUES);

// Has the structure of a real cursor, `[rowCount, ...sortKey]`.
const cursorPart = fc.oneof(
  fc.constantFrom(1, '2026-03-14T00:00:00Z'),
  edgeValue,
);
const forgedCursor = fc
  .tuple(
    fc.constantFrom(0, 2 ** 31 - 1, 2 ** 32 - 1),
    cursorPart,
    cursorPart,
    cursorPart,
  )
  .map(encodeCursor);

const invalidValue = fc.oneof(
  { weight: 6, arbitrary: edgeValue },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

/** Raise it for a longer search: `FUZZ_RUNS=300 npx jest invalidInput`. */
const RANDOM_RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 5);

/** Calls `check(fieldName, value)` with invalid values for each of `fieldNames`. */
export const fuzzFields = async (fieldNames, check) => {
  for (const [index, fieldName] of fieldNames.entries()) {
    const arbitrary = /cursor/i.test(fieldName) ? forgedCursor : invalidValue;
    await fc.assert(
      fc.asyncProperty(fc.constant(fieldName), arbitrary, check),
      {
        seed: index + 1,
        examples: COMMON_INVALID_VALUES.map(value => [fieldName, value]),
        numRuns: COMMON_INVALID_VALUES.length + RANDOM_RUNS_PER_FIELD,
        endOnFailure: true,
      },
    );
  }
};
