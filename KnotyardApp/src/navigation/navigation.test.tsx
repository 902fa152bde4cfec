import { screen } from '@testing-library/react-native';
import { postloom } from '../../test/fixtures/discover';
import { renderApp, settle } from '../../test/renderApp';
import { linking } from './linking';

const paths = Object.values(linking.config.screens)
  .filter(pattern => typeof pattern === 'string')
  .map(
    pattern =>
      `/${pattern.replace(':id', '11').replace(':group', 'tools?q=po')}`,
  );

test.each(paths)(
  'Back from a cold link to %s leads to Discover',
  async path => {
    const { user } = await renderApp({ path });
    expect(screen.queryByText('This screen ran into a problem')).toBeNull();

    await user.press(screen.getByRole('button', { name: 'Back' }));
    await settle();

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  },
);

test.each([
  ['Stacks & Tools', 'listTools'],
  ['Stack reports', 'listStackReports'],
  ['Directory', 'listInvestors'],
])('Discover’s menu leads to %s', async (name, endpoint) => {
  const { api, user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Menu' }));
  await user.press(screen.getByRole('menuitem', { name }));
  await settle();

  expect(api.inputsTo(endpoint)).toHaveLength(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});

test('a screen that throws says so, and recovers without what broke it', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { api, user } = await renderApp({
    path: '/products/11',
    answers: { getProduct: { ...postloom, launches: null } },
  });
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  logged.mockRestore();

  api.answer('getProduct', postloom);
  await user.press(screen.getByText('Try again'));

  expect(await screen.findByText('Visit website')).toBeOnTheScreen();
});
