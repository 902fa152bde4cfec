import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';

test('Back from a cold link leads to Discover', async () => {
  const { user } = await renderApp({ path: '/products/11' });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
});
