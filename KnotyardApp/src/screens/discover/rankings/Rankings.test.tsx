import { screen } from '@testing-library/react-native';
import { page } from '../../../../test/fixtures/basics';
import { aProduct } from '../../../../test/fixtures/discover';
import { renderApp, settle } from '../../../../test/renderApp';

const openRanking = async (tab, answers?) => {
  const app = await renderApp({ answers });
  await app.user.press(screen.getByRole('tab', { name: 'Rankings' }));
  await app.user.press(screen.getByRole('tab', { name: tab }));
  await settle();
  return app;
};

test.each([
  ['MRR', 'mrr', /\$12,400/],
  ['Growth', 'growth', /\$12\.4K MRR\+37\.8%/],
  ['Most efficient', 'efficiency', /\$12\.4K MRR40×\$310 cost$/],
])('%s shows its own figure', async (tab, metric, figures) => {
  const { api } = await openRanking(tab);

  expect(api.inputsTo('listRanking').at(-1)).toEqual({ metric, minMrr: 0 });
  expect(screen.getByRole('button', { name: /Postloom/ })).toHaveTextContent(
    figures,
  );
});

test('a cost that the founder typed is marked', async () => {
  const product = aProduct({ cloudCostSelfReported: true });
  await openRanking('Most efficient', {
    listRanking: page([{ rank: 1, product }]),
  });

  expect(screen.getByText('Self-reported')).toBeOnTheScreen();
});

test('the line on how it is worked out opens the whole definition', async () => {
  const { user } = await openRanking('Most efficient');

  await user.press(
    screen.getByText('Verified MRR divided by monthly cloud cost.'),
  );

  expect(screen.getByText(/no cloud cost aren’t ranked/)).toBeOnTheScreen();
});

test('a size that nothing reaches offers the way back', async () => {
  const { api, user } = await openRanking('Growth');
  api.answer('listRanking', page([]));

  await user.press(screen.getByRole('radio', { name: '$100K+' }));
  await settle();
  expect(api.inputsTo('listRanking').at(-1).minMrr).toBe(10_000_000);
  await user.press(screen.getByText('Show any MRR'));

  expect(screen.getByRole('radio', { name: 'Any MRR' })).toBeChecked();
});
