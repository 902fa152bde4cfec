import fc from 'fast-check';
import { findDayOrder, readDay } from '../services/typed/day';
import { readMoney } from '../services/typed/money';
import { parsePrice } from '../services/typed/price';
import { typeMoney } from '../website/format';

describe('money', () => {
  it.each([
    ['$1,200.50', 'USD', 120_050],
    [' US$ 1,200 ', 'USD', 120_000],
    ['1.200,50', 'USD', 120_050],
    ['1 200,5 €', 'EUR', 120_050],
    ['CHF 1’200.50', 'CHF', 120_050],
    ['80k', 'USD', 8_000_000],
    ['£1.5 M', 'GBP', 150_000_000],
    ['80000 kr', 'SEK', 8_000_000],
    ['19.99 usd', 'USD', 1_999],
    ['₹12,00,000', 'INR', 120_000_000],
    ['¥7,000,000', 'JPY', 7_000_000],
    ['1.250', 'KWD', 1_250],
    ['F CFA 70', 'XOF', 70],
    ['1.5E+05', 'USD', 15_000_000],
    ['0', 'USD', 0],
  ])('reads %s in %s', (typed, currency, minorUnits) => {
    expect(readMoney(typed, currency)).toBe(minorUnits);
  });

  it.each([
    ['1.200', 'ambiguous: write 1.2 or 1200'],
    ['€50', 'in USD'],
    ['-5', 'below zero'],
    ['(5.00)', 'below zero'],
    ['0.005', 'more decimals'],
    ['80-100k', 'isn’t an amount'],
    ['1,20,0', 'isn’t an amount'],
    ['competitive', 'isn’t an amount'],
    ['9999999b', 'too large'],
  ])('refuses %s', (typed, cause) => {
    expect(() => readMoney(typed)).toThrow(cause);
  });

  it.each([
    ['JPY', 0],
    ['USD', 2],
    ['KWD', 3],
  ])('parses any %s amount that a form is filled with', (currency, digits) => {
    const amounts = fc
      .tuple(fc.nat(999_999), fc.nat(8))
      .map(([significand, exponent]) => significand * 10 ** exponent);
    fc.assert(
      fc.property(amounts, minorUnits => {
        expect(readMoney(typeMoney(minorUnits, digits), currency)).toBe(
          minorUnits,
        );
      }),
      { seed: 1 },
    );
  });

  it('reads back any amount as any of these countries prints it', () => {
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
    fc.assert(
      fc.property(fc.nat(), locale, (cents, where) => {
        const printed = (cents / 100).toLocaleString(where, {
          style: 'currency',
          currency: 'EUR',
        });
        expect(readMoney(printed, 'EUR')).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

describe('prices', () => {
  it.each([
    ['free', 'month', 0],
    [' Free forever ', 'once', 0],
    ['9', 'year', 900],
    ['$9/mo', 'month', 900],
    ['$9 / Month', 'month', 900],
    ['9/m', 'month', 900],
    ['9m', 'year', 900_000_000],
    ['9,99 USD per month', 'month', 999],
    ['$9/mo. billed monthly', 'month', 900],
    ['$1,200 a year', 'year', 120_000],
    ['80k p.a.', 'year', 8_000_000],
    ['80k/yr', 'year', 8_000_000],
    ['$70 an hour', 'hour', 7000],
    ['$99 one-time', 'once', 9900],
  ])('parses %s for the period %s', (input, period, expected) => {
    expect(parsePrice(input, period)).toBe(expected);
  });

  it.each([
    ['$90/yr', 'month', 'is yearly, but this field takes the monthly amount'],
    ['$9/mo', 'once', 'is monthly, but this field takes the one-time amount'],
    ['$5 a week', 'month', 'is weekly'],
    ['$9/mo billed annually', 'year', 'both monthly and yearly'],
    ['$9/seat/mo', 'month', 'must be a plain amount'],
    ['€9/mo', 'month', 'in USD'],
    ['1.200/mo', 'month', 'ambiguous'],
    ['free trial', 'month', 'isn’t an amount'],
    ['monthly', 'month', '“monthly” isn’t an amount'],
  ])('refuses %s for the period %s', (input, period, expectedMessage) => {
    expect(() => parsePrice(input, period)).toThrow(expectedMessage);
  });

  it.each([
    ['PHP 70/h', 'PHP'],
    ['70 PAB per hour', 'PAB'],
    ['MOP 70/hr', 'MOP'],
  ])('does not take the currency in %s for a period', (input, currency) => {
    expect(parsePrice(input, 'hour', currency)).toBe(7000);
  });
});

describe('dates', () => {
  it.each([
    '2026-09-14',
    '2026/9/14',
    '20260914',
    '2026-09-14T00:00:00Z',
    '14.09.2026',
    '9/14/26 12:00 AM',
    '14-Sep-26',
    '14 SEPT 2026',
    'Monday, September 14th, 2026',
    '2026年9月14日',
  ])('reads %s', typed => {
    expect(readDay(typed)).toBe('2026-09-14');
  });

  it.each(['2026-02-30', 'March 2026', '46095', 'soon'])(
    'refuses %s',
    typed => {
      expect(() => readDay(typed)).toThrow('isn’t a date');
    },
  );

  it('reads 03/04/2026 only when its column shows the order', () => {
    const among = (...others) => readDay('03/04/2026', findDayOrder(others));

    expect(among('25/03/2026')).toBe('2026-04-03');
    expect(among('03/25/2026')).toBe('2026-03-04');
    expect(() => among('2026-03-25')).toThrow('ambiguous');
    expect(() => among('25/03/2026', '03/25/2026')).toThrow('ambiguous');
  });

  it('infers no order from a column that mixes separators', () => {
    expect(findDayOrder(['25.03.2026', '03/04/2026'])).toBeUndefined();
  });
});
