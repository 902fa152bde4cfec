import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ada, ben, page } from '../../test/fixtures/basics';
import { aPost, aThread } from '../../test/fixtures/community';
import { aLaunch, postloom } from '../../test/fixtures/discover';
import { harborhost } from '../../test/fixtures/stacks';
import { renderApp, settle } from '../../test/renderApp';
import { stackPaths, tabPaths } from '../../test/screenPaths';

const otherTally = { id: '99', upvotes: 3 };

const answers = {
  listThreads: page([aThread(), aThread(otherTally)]),
  getThread: {
    ...aThread({ upvotes: 7 }),
    posts: page([aPost(), aPost(otherTally)]),
  },
  search: { products: [postloom], tools: [], founders: [], threads: [] },
  searchTools: page([harborhost]),
};

// On each screen, only this target has 10 votes.
const VOTE_TARGETS = [
  { path: '/', targetType: 'launch', targetId: aLaunch().id },
  { path: '/products/11', targetType: 'launch', targetId: aLaunch().id },
  { path: '/community', targetType: 'thread', targetId: aThread().id },
  { path: '/threads/31', targetType: 'post', targetId: aPost().id },
];

/** The distinct strings that render during `action`, excluding icon glyphs. */
const recordRenderedText = async action => {
  // Flushes the timers that the navigators set on mount.
  await settle(1000);
  const strings = new Set();
  const { render } = Text.prototype;
  const spy = jest
    .spyOn(Text.prototype, 'render')
    .mockImplementation(function () {
      strings.add(String(this.props.children));
      return render.call(this);
    });
  await action();
  await settle();
  spy.mockRestore();
  return [...strings].filter(string => /\w/.test(string));
};

describe.each(VOTE_TARGETS)('on $path', ({ path, ...target }) => {
  test('a vote re-renders no text but its count', async () => {
    const { user } = await renderApp({ path, answers, signedInAs: ben });
    const [button] = screen.getAllByRole('button', { name: /, 10 votes$/ });

    const renderedText = await recordRenderedText(() => user.press(button));

    expect(renderedText).toEqual(['11']);
  });

  test('a live count re-renders no text but that count', async () => {
    const { liveEvents } = await renderApp({ path, answers, signedInAs: ben });
    const tally = { ...target, upvotes: 15, voteVersion: 15 };

    const renderedText = await recordRenderedText(() =>
      liveEvents.emit('vote.count', tally),
    );

    expect(renderedText).toEqual(['15']);
  });
});

test('a keystroke in the search field re-renders no result', async () => {
  const { user } = await renderApp({ path: '/search', answers });
  const searchField = screen.getByRole('searchbox');
  await user.type(searchField, 'mai', { submitEditing: true });
  await settle();
  expect(screen.getByText(postloom.tagline)).toBeOnTheScreen();

  const renderedText = await recordRenderedText(() =>
    user.type(searchField, 'l'),
  );

  expect(searchField).toHaveDisplayValue('mail');
  expect(renderedText).not.toContain(postloom.tagline);
});

test('the first keystroke in the search field re-renders no suggestion', async () => {
  const { user } = await renderApp({ path: '/search' });
  expect(screen.getByText(postloom.name)).toBeOnTheScreen();

  const renderedText = await recordRenderedText(() =>
    user.type(screen.getByRole('searchbox'), 'm'),
  );

  expect(renderedText).not.toContain(postloom.name);
});

test('scrolling a product’s name into its bar re-renders no section', async () => {
  await renderApp({ path: '/products/11' });

  const renderedText = await recordRenderedText(() =>
    fireEvent.scroll(screen.getByText('Launches'), {
      nativeEvent: { contentOffset: { y: 200 } },
    }),
  );

  expect(renderedText).toContain(postloom.name);
  expect(renderedText).not.toContain('Launches');
});

// A conversation re-renders on focus for another reason: to mark messages read.
const REFETCHED_SCREENS = [...tabPaths, ...stackPaths].filter(
  ({ name }) => name !== 'Conversation',
);

test.each(REFETCHED_SCREENS)(
  'a refetch of unchanged data re-renders no text on $path',
  async ({ path }) => {
    const { api } = await renderApp({ path, answers, signedInAs: ada });
    await act(async () => focusManager.setFocused(false));
    const callCount = api.calls.length;

    const renderedText = await recordRenderedText(() =>
      act(async () => focusManager.setFocused(true)),
    );

    expect(api.calls.length).toBeGreaterThan(callCount);
    expect(renderedText).toEqual([]);
  },
);
