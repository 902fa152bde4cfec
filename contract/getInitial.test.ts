import { getInitial } from './getInitial';

test.each([
  ['postloom', 'P'],
  ['élan', 'É'],
  ['.NET', 'N'],
  ['🪢 Knots', '🪢'],
  ['👩🏽‍💻 Dev', '👩🏽‍💻'],
  ['❤️ Notes', '❤️'],
  ['🇸🇪 Fika', '🇸🇪'],
  ['🇸🇪🇳🇴 Nordic', '🇸🇪'],
])('the initial of %s is %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
