import { i18n } from './i18n';

test('plurals are right on an engine without Intl.PluralRules', () => {
  const rules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  expect(
    [0, 1, 2].map(count => i18n.t('discover.board.count', { count })),
  ).toEqual(['0 launches', '1 launch', '2 launches']);
  expect(rules).toHaveBeenCalled();
});

test('a name is never read as part of the string around it', () => {
  const name = '<b>$t(common.back) {{count}} $&';

  expect(i18n.t('votes.upvote', { name, count: 2 })).toBe(
    `Upvote ${name}, 2 votes`,
  );
});

test('a right-to-left name is isolated from the sentence around it', () => {
  expect(i18n.t('reports.blocked', { name: 'ליאור' })).toBe(
    '\u200E\u2068ליאור\u2069 is blocked.',
  );
});
