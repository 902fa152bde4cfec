import { isolateText, isRightToLeft } from './bidi';

test.each([
  ['שלום', true],
  ['مرحبا Postloom', true],
  ['🚀 3 أفكار', true],
  ['Postloom مرحبا', false],
  ['日本語 שלום', false],
  ['🚀 42', false],
  ['', false],
])('isRightToLeft(%j) is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test('isolateText leaves left-to-right text unchanged', () => {
  expect(isolateText('Élan 墨迹 🚀')).toBe('Élan 墨迹 🚀');
});

test('isolateText wraps text that only ends in a right-to-left word', () => {
  expect(isolateText('Studio שלום')).toBe('\u2068Studio שלום\u2069');
});
