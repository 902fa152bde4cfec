// Behaviour of iOS and Android that the browser preview has no equivalent for.
import { act, screen } from '@testing-library/react-native';
import { AppState, ScrollView, StatusBar, useColorScheme } from 'react-native';
import { aBoard, aBoardEntry, aProduct } from './fixtures/discover';
import { renderApp, settle } from './renderApp';
import { tap } from './tap';

const emitAppState = async (state: string) => {
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener(state);
    }
  });
  await settle();
};

const getStatusBarStyle = () =>
  screen.UNSAFE_getByType(StatusBar).props.barStyle;

afterEach(() => jest.clearAllMocks());

test('resuming on the next UTC day shows that day’s launches', async () => {
  const { api } = await renderApp({ now: '2026-01-07T23:00:00Z' });
  await emitAppState('background');

  // Timers do not fire while the app is suspended; only the clock advances.
  jest.setSystemTime(new Date('2026-01-08T09:00:00Z'));
  const entry = aBoardEntry(aProduct({ name: 'Daybreak' }));
  api.answer('listLaunches', aBoard([entry], '2026-01-08'));
  await emitAppState('active');

  expect(screen.getByText('Daybreak')).toBeOnTheScreen();
  expect(screen.getByText(/ in 15\sh/)).toBeOnTheScreen();
});

test('pressing the selected tab scrolls its list to the top', async () => {
  await renderApp();

  await tap('Discover', 'tab');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
    expect.objectContaining({ y: 0 }),
  );
});

describe('the status bar in the dark theme', () => {
  beforeEach(() => useColorScheme.mockReturnValue('dark'));
  afterEach(() => useColorScheme.mockReturnValue('light'));

  it('is light over a plain header', async () => {
    await renderApp({ path: '/tools' });

    expect(getStatusBarStyle()).toBe('light-content');
  });

  it('turns dark on returning to a gradient header', async () => {
    await renderApp({ path: '/tools' });

    await tap('Back');

    expect(getStatusBarStyle()).toBe('dark-content');
  });
});
