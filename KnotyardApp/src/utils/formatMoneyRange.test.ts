import fc from 'fast-check';
import { formatMoneyRange } from './formatMoneyRange';

it.each([
  ['€80K–100K', 8_000_000, 10_000_000, 'EUR', 2],
  ['$82.5K–1.25M', 8_250_000, 125_000_000, 'USD', 2],
  ['$82,450–90,000', 8_245_000, 9_000_000, 'USD', 2],
  ['£900–1,200', 90_000, 120_000, 'GBP', 2],
  ['$17.50–22.00', 1_750, 2_200, 'USD', 2],
  ['¥7M–9M', 7_000_000, 9_000_000, 'JPY', 0],
  ['¥1,250–1,800', 1_250, 1_800, 'JPY', 0],
  ['4.125–6.000', 4_125, 6_000, 'KWD', 3],
  // Intl gives the Iraqi dinar no decimals, where ISO 4217 gives it three.
  ['1.5M–2M', 1_500_000_000, 2_000_000_000, 'IQD', 3],
])('writes %s', (text, min, max, currency, digits) => {
  expect(formatMoneyRange(min, max, currency, digits)).toBe(text);
});

it('can always be read back to the exact amounts', () => {
  const amounts = fc
    .tuple(fc.integer({ min: 1, max: 9999 }), fc.nat(8))
    .map(([lead, zeros]) => lead * 10 ** zeros);

  fc.assert(
    fc.property(
      amounts,
      amounts,
      fc.constantFrom(0, 2, 3),
      (min, max, digits) => {
        const ends = formatMoneyRange(min, max, 'USD', digits)
          .replace(/[$,]/g, '')
          .replaceAll('K', 'e3')
          .replaceAll('M', 'e6')
          .split('–');
        expect(ends.map(end => Math.round(Number(end) * 10 ** digits))).toEqual(
          [min, max],
        );
      },
    ),
    { seed: 7 },
  );
});
