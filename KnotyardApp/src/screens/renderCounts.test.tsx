import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ben, page } from '../../test/fixtures/basics';
import { aPost, aThread } from '../../test/fixtures/community';
import { aLaunch, postloom } from '../../test/fixtures/discover';
import { renderApp, settle } from '../../test/renderApp';

const otherTally = { id: '99', upvotes: 3 };

const answers = {
  listThreads: page([aThread(), aThread(otherTally)]),
  getThread: {
    ...aThread({ upvotes: 7 }),
    posts: page([aPost(), aPost(otherTally)]),
  },
  search: { products: [postloom], tools: [], founders: [], threads: [] },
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
