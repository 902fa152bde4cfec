import {
  formatCompactMoney,
  formatMoney,
  formatPercent,
  formatRatio,
  formatRoundMoney,
} from './formatNumber';

test.each([
  [450, 'USD', '$4.50'],
  [86_000, 'USD', '$860'],
  [100_000, 'USD', '$1K'],
  [1_240_000, 'USD', '$12.4K'],
  [12_345_600, 'USD', '$123K'],
  [99_999_999, 'USD', '$1M'],
  [8_000_000, 'EUR', '€80K'],
  [7_000_000, 'JPY', '¥7M'],
])('%i minor units of %s shorten to %s', (amount, currency, text) => {
  expect(formatCompactMoney(amount, currency)).toBe(text);
});

test('a price keeps its cents, and large revenue drops them', () => {
  expect([1900, 1950].map(cents => formatMoney(cents))).toEqual([
    '$19',
    '$19.50',
  ]);
  expect([2160, 1_240_049].map(formatRoundMoney)).toEqual([
    '$21.60',
    '$12,400',
  ]);
});

test.each([
  [37.84, '+37.8%'],
  [-17, '−17%'],
  [-0.01, '0%'],
  [1234.5, '+1,235%'],
])('a change of %d reads %s', (percent, text) => {
  expect(formatPercent(percent)).toBe(text);
});

test('a ratio has no needless digits', () => {
  expect([10, 71.66, 0.04].map(formatRatio)).toEqual(['10×', '71.7×', '0.04×']);
});
