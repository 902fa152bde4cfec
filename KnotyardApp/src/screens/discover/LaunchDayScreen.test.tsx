import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { tap } from '../../../test/tap';

it('loads the board of the linked day', async () => {
  const { api } = await renderApp({ path: '/launches/2025-11-03' });

  expect(screen.getByText('Mon, Nov 3, 2025')).toBeOnTheScreen();
  expect(api.inputsTo('listLaunches')).toContainEqual({
    date: '2025-11-03',
    sort: 'rank',
  });
});

it.each(['2025-02-30', '2099-01-01', 'latest'])(
  'falls back to today’s board for %s',
  async day => {
    await renderApp({ path: `/launches/${day}` });

    expect(screen.getByText(/launches today/)).toBeOnTheScreen();
  },
);

it('opens from a launch on a product page', async () => {
  await renderApp({ path: '/products/11' });

  await tap(/^#1 today/);

  expect(
    screen.getByRole('heading', { name: 'Launch board' }),
  ).toBeOnTheScreen();
});
