import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';
import { ada } from './fixtures/basics';
import { renderApp } from './renderApp';
import { tap } from './tap';

// Reanimated reads the system setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const UPVOTE_NAME = /^Upvote Postloom/;

beforeEach(() => announce.mockClear());

test('casting and withdrawing a vote are announced', async () => {
  await renderApp({ signedInAs: ada });

  await tap(UPVOTE_NAME);
  await tap(UPVOTE_NAME);

  expect(announce.mock.calls).toEqual([['Upvoted'], ['Upvote removed']]);
});

test('a toast is announced', async () => {
  const { api } = await renderApp({ signedInAs: ada });
  api.fail('castVote', 'conflict');

  await tap(UPVOTE_NAME);

  expect(announce).toHaveBeenLastCalledWith(
    expect.stringContaining('Your vote didn’t go through.'),
  );
});

test.each([
  { isReduced: false, expected: 'default' },
  { isReduced: true, expected: 'fade' },
])(
  'the screen transition is $expected when reduced motion is $isReduced',
  async ({ isReduced, expected }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isReduced);

    await renderApp({ path: '/tools' });

    const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
    expect(topScreen.props.stackAnimation).toBe(expected);
  },
);
