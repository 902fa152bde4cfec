import fc from 'fast-check';
import { costInCents, monthlyCents } from '../../services/revenue/amounts';
import { item } from '../support/revenue';

const worth = (items, fields = {}) =>
  monthlyCents({ status: 'active', currency: 'USD', items, ...fields });

describe('a subscription’s monthly worth', () => {
  it.each([
    ['a day', item(1200, 'day'), 36_500],
    ['a week', item(1200, 'week'), 5_200],
    ['a month', item(1200), 1_200],
    ['a quarter', item(1200, 'month', { intervalCount: 3 }), 400],
    ['a year', item(1200, 'year'), 100],
    [
      'a month for each of seven seats',
      item(1200, 'month', { quantity: 7 }),
      8_400,
    ],
  ])('follows from $12 %s', (_, charged, cents) => {
    expect(worth([charged])).toBe(cents);
  });

  it.each([
    ['active', 900],
    ['past_due', 900],
    ['trialing', 0],
    ['paused', 0],
    ['unpaid', 0],
    ['canceled', 0],
  ])('when %s is %d cents', (status, cents) => {
    expect(worth([item(900)], { status })).toBe(cents);
  });

  it('reads each currency in its own minor units', () => {
    expect(worth([item(1500)], { currency: 'JPY', usdRate: 0.0067 })).toBe(
      1005,
    );
    expect(worth([item(1500)], { currency: 'EUR', usdRate: 1.08 })).toBe(1620);
    expect(worth([item(1500)], { currency: 'KWD', usdRate: 3.26 })).toBe(489);
    expect(
      costInCents({ amount: 30_000, currency: 'JPY', usdRate: 0.0067 }),
    ).toBe(20_100);
  });

  it('rounds once, with no binary error', () => {
    expect(worth([item(5, 'year'), item(5, 'year')])).toBe(1);
    expect(worth([item(100)], { currency: 'EUR', usdRate: 1.005 })).toBe(101);
    expect(worth([item(4, 'year')], { currency: 'EUR', usdRate: 1.5 })).toBe(1);
  });

  it('takes an amount off once each billing period, and never below zero', () => {
    const discount = { amountOff: 1200 };
    expect(worth([item(6000, 'year', { quantity: 2 })], { discount })).toBe(
      900,
    );
    expect(worth([item(2000), item(3000)], { discount })).toBe(3800);
    expect(worth([item(2000), item(12_000, 'year')], { discount })).toBe(1800);
    expect(worth([item(500)], { discount })).toBe(0);
  });

  it('agrees with whole-number arithmetic', () => {
    const inAYear = { day: 365n, week: 52n, month: 12n, year: 1n };
    const terms = fc.record({
      unitAmount: fc.nat(1_000_000),
      quantity: fc.nat(100),
      interval: fc.constantFrom(...Object.keys(inAYear)),
      intervalCount: fc.integer({ min: 1, max: 36 }),
    });
    const thousandths = fc.integer({ min: 1, max: 4000 });
    fc.assert(
      fc.property(
        terms,
        fc.nat(100),
        thousandths,
        (charged, percentOff, rate) => {
          const top =
            BigInt(charged.unitAmount * charged.quantity) *
            inAYear[charged.interval] *
            BigInt((100 - percentOff) * rate);
          const bottom = BigInt(12 * charged.intervalCount * 100 * 1000);
          expect(
            worth([charged], {
              currency: 'EUR',
              usdRate: rate / 1000,
              discount: { percentOff },
            }),
          ).toBe(Number((2n * top + bottom) / (2n * bottom)));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
