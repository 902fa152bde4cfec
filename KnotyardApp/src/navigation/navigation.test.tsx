import { screen } from '@testing-library/react-native';
import { renderApp, settle } from '../../test/renderApp';

test.each([
  ['Stacks & Tools', 'listTools'],
  ['Stack reports', 'listStackReports'],
  ['Investor directory', 'listInvestors'],
  ['Job board', 'listJobs'],
])('Discover’s menu leads to %s', async (name, endpoint) => {
  const { api, user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Menu' }));
  await user.press(screen.getByRole('menuitem', { name }));
  await settle();

  expect(api.inputsTo(endpoint)).toHaveLength(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});
