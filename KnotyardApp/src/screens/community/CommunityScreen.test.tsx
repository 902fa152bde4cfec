import { fireEvent, screen } from '@testing-library/react-native';
import { ada, NOW, page } from '../../../test/fixtures/basics';
import {
  aShipEvent,
  aThread,
  by,
  kenji,
  maren,
} from '../../../test/fixtures/community';
import { failing } from '../../../test/memoryApi';
import { pullToRefresh, renderApp, settle } from '../../../test/renderApp';
import { tap } from '../../../test/tap';

const open = (setup = {}) => renderApp({ path: '/community', ...setup });

describe('threads', () => {
  it('are asked for by kind and order', async () => {
    const { api } = await open();
    expect(screen.getByText('1 reply · 2 h ago')).toBeOnTheScreen();

    await tap('AMAs', 'radio');
    await tap('Top', 'radio');
    expect(api.inputsTo('listThreads')).toEqual([
      { sort: 'newest' },
      { sort: 'newest', kind: 'ama' },
      { sort: 'top', kind: 'ama' },
    ]);
  });

  it('carry a vote from the list to a page that opens at once', async () => {
    const { api } = await open({ signedInAs: ada });
    await tap(/^Upvote/);
    api.delay('getThread');
    await tap('How do you price an API?');

    expect(api.inputsTo('castVote')).toEqual([
      { targetType: 'thread', targetId: '31' },
    ]);
    expect(screen.getByText('By call or by seat?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /11 votes/ })).toBeSelected();
  });

  it('lead to their author', async () => {
    const { api } = await open();
    await tap('@maren');
    expect(api.inputsTo('getFounder')).toEqual([{ id: maren.id }]);
  });

  it('go on past a page that is all by someone blocked', async () => {
    const later = aThread({ id: '32', title: 'Yearly plans', ...by(kenji) });
    const pages = {
      first: page(
        [aThread({ id: '33', title: 'Refunds', ...by(kenji) })],
        'second',
      ),
      second: page([aThread()], 'third'),
      third: page([later]),
    };
    await open({
      signedInAs: ada,
      answers: {
        getBlockedIds: { ids: [maren.id] },
        listThreads: ({ cursor = 'first' }) => pages[cursor],
      },
    });
    await settle();

    expect(screen.getByText('Yearly plans')).toBeOnTheScreen();
    expect(screen.queryByText('How do you price an API?')).toBeNull();
    await tap('Articles', 'tab');
    expect(screen.getByText('No articles yet')).toBeOnTheScreen();
  });

  it('can be tried again after a timeout', async () => {
    const { api } = await open({
      answers: { listThreads: failing('timeout') },
    });
    await settle(10_000);
    api.answer('listThreads', page([]));
    await tap('Try again');

    expect(screen.getByText('No threads yet')).toBeOnTheScreen();
  });

  it('stay readable offline after a restart, with no voting', async () => {
    const { setOnline, restart } = await open();
    await setOnline(false);
    await restart();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Upvote How/ })).toBeDisabled();
  });
});

it.each([
  ['New thread', '/threads/new'],
  ['Write an article', '/articles/new'],
])('hands “%s” to the website', async (item, path) => {
  const { browser } = await open({ signedInAs: ada });
  await tap('Write');
  await tap(item, 'menuitem');

  expect(browser.opened).toEqual([expect.stringContaining(`to=${path}`)]);
});

describe('shipping now', () => {
  const update = aShipEvent({
    id: '62',
    text: 'Webhooks are live',
    createdAt: NOW,
  });
  const shown = () =>
    screen
      .getAllByText(/are live/)
      .map(({ props }) => props.children)
      .sort();
  const openFeed = async () => {
    const app = await open();
    await tap('Shipping now', 'tab');
    return app;
  };

  it('shows a live update once, even past an answer from before it', async () => {
    const { liveEvents } = await openFeed();
    await liveEvents.emit('ship.new', update);
    await liveEvents.emit('ship.new', update);
    await liveEvents.reconnect();

    expect(shown()).toEqual(['Scheduled sends are live', 'Webhooks are live']);
  });

  it('keeps it back while a finger is on the list', async () => {
    const { liveEvents } = await openFeed();
    const row = screen.getByText('Scheduled sends are live');
    fireEvent(row, 'touchStart');
    await liveEvents.emit('ship.new', update);
    expect(shown()).toHaveLength(1);

    fireEvent(row, 'touchEnd');
    await settle();
    expect(shown()).toHaveLength(2);
  });

  it('drops it on a pull once it has been removed', async () => {
    const { liveEvents } = await openFeed();
    await liveEvents.emit('ship.new', update);
    await pullToRefresh();

    expect(shown()).toEqual(['Scheduled sends are live']);
  });
});

it.each([
  ['Shipping now', 'Scheduled sends are live'],
  ['Milestones', 'Passed $10K MRR'],
])('leads from %s to the product', async (section, row) => {
  const { api } = await open();
  await tap(section, 'tab');
  await tap(row);

  expect(api.inputsTo('getProduct')).toEqual([{ id: '11' }]);
});

it('ranks by Knots, explains them, and ranks by growth', async () => {
  const { api } = await open();
  await tap('Leaderboards', 'tab');
  expect(screen.getByRole('button', { name: 'Maren Holt' })).toHaveTextContent(
    /1,640/,
  );

  await tap('How Knots are earned');
  expect(screen.getByText('+25')).toBeOnTheScreen();
  expect(screen.getByText(/taken back/)).toBeOnTheScreen();
  await tap('Got it');

  await tap('MRR growth', 'radio');
  expect(api.inputsTo('listRanking')).toMatchObject([{ metric: 'growth' }]);
  expect(screen.getByRole('button', { name: 'Postloom' })).toHaveTextContent(
    /\+37\.8%/,
  );
});
