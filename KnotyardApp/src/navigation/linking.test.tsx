import { screen } from '@testing-library/react-native';
import { emitDeepLink } from '../../test/deepLinks';
import { failing } from '../../test/memoryApi';
import { renderApp, settle } from '../../test/renderApp';
import { stackPaths, tabPaths } from '../../test/screenPaths';
import { tap } from '../../test/tap';
import { TabBar } from './TabBar';

const getTabNavigation = () => screen.UNSAFE_getByType(TabBar).props.navigation;
const getStackState = () => getTabNavigation().getParent().getState();
const getStackHistory = () => getStackState().routes.map(({ name }) => name);

test('every screen that a navigator registers has a deep link', async () => {
  await renderApp();
  const registeredNames = [
    ...getTabNavigation().getState().routeNames,
    ...getStackState().routeNames.filter(name => name !== 'Tabs'),
  ];

  const linkedNames = [...tabPaths, ...stackPaths].map(({ name }) => name);

  expect(linkedNames.sort()).toEqual(registeredNames.sort());
});

test.each(tabPaths)(
  'a cold link to $path selects the $name tab',
  async ({ name, path }) => {
    await renderApp({ path });

    expect(screen.getByRole('tab', { name })).toBeSelected();
  },
);

test.each(stackPaths)(
  'Back from a cold link to $path leads to Discover',
  async ({ name, path }) => {
    await renderApp({ path });
    expect(getStackHistory()).toEqual(['Tabs', name]);

    await tap('Back');

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  },
);

test('a link to the running app opens above the current screen', async () => {
  await renderApp({ path: '/tools' });

  await emitDeepLink('/products/11');
  await settle();

  expect(getStackHistory()).toEqual(['Tabs', 'Tools', 'Product']);
});

test.each(['/no-such-screen', '/products/%E0%A4%A', '/signin/return?code=1'])(
  'a cold link to %s, which matches no screen, opens Discover',
  async path => {
    await renderApp({ path });

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  },
);

test('a link with a parameter that the server rejects offers no retry', async () => {
  await renderApp({
    path: '/products/abc',
    answers: { getProduct: failing('invalid') },
  });

  expect(screen.getByText('This isn’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('an identity provider’s redirect leaves the current screen open', async () => {
  await renderApp({ path: '/tools' });

  await emitDeepLink('/signin/return?code=1');
  await settle();

  expect(getStackHistory()).toEqual(['Tabs', 'Tools']);
});
