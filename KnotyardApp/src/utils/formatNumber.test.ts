import {
  formatCompactMoney,
  formatMoney,
  formatPercent,
  formatRatio,
  formatRoundMoney,
} from './formatNumber';

test.each([
  [450, '$4.50'],
  [86_000, '$860'],
  [100_000, '$1K'],
  [1_240_000, '$12.4K'],
  [12_345_600, '$123K'],
  [99_999_999, '$1M'],
])('formatCompactMoney formats %i cents as %s', (cents, expected) => {
  expect(formatCompactMoney(cents)).toBe(expected);
});

test('formatMoney omits only zero cents', () => {
  expect([1900, 1950].map(formatMoney)).toEqual(['$19', '$19.50']);
});

test('formatRoundMoney omits the cents of a large amount', () => {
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
