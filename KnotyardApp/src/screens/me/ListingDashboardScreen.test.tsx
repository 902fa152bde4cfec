import { screen } from '@testing-library/react-native';
import { ada, page, tokenOf } from '../../../test/fixtures/basics';
import { aLaunch, postloom } from '../../../test/fixtures/discover';
import { aDashboard, aWatcher } from '../../../test/fixtures/inbox';
import { failing } from '../../../test/memoryApi';
import { renderApp, settle } from '../../../test/renderApp';

const path = '/me/listings/12';

const openDashboard = (fields = {}) =>
  renderApp({
    path,
    signedInAs: ada,
    answers: { getDashboard: aDashboard(fields) },
  });

it('shows revenue, rank, views and investor interest', async () => {
  await openDashboard();

  for (const text of [
    '$3,100',
    '+24% in 3 months · #3 on today’s board',
    '1,284',
    '+62%',
    '3,020',
    '−18%',
    '11 views this week',
    'Northlight Fund',
    '$100K–500K checks',
    'Watching since Jan 5, 2026',
    '67%',
    '2 of 3 listed',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('hands each next step to its own field, and shows it done afterwards', async () => {
  const { user, api, closeBrowser } = await openDashboard();

  await user.press(screen.getByText('Edit on website'));
  await closeBrowser();
  await user.press(screen.getByText('Add one more tool to your stack'));
  api.answer(
    'getDashboard',
    aDashboard({ completeness: 100, missingItems: [] }),
  );
  await closeBrowser();

  expect(api.inputsTo('createHandoff')).toEqual([
    { path: '/products/12/edit' },
    { path: '/products/12/edit#stack' },
  ]);
  expect(screen.getByText(/Nothing is missing/)).toBeOnTheScreen();
});

it('gives a new listing a next step in place of each missing figure', async () => {
  await openDashboard({
    verifiedMrr: null,
    mrrGrowthPct: null,
    watchers: [],
    watcherCount: 0,
    launches: [],
  });

  for (const text of [
    'Not verified yet',
    'Connect revenue',
    'Nobody is watching yet',
    'Schedule a launch',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/\$/)).toBeNull();
});

it('moves an ended launch’s count with each vote, but not its rank', async () => {
  const { liveEvents } = await openDashboard({
    launches: [
      aLaunch({
        id: '9',
        status: 'scheduled',
        launchDate: '2026-02-01',
        rank: null,
      }),
      aLaunch({ id: '8', status: 'ended', launchDate: '2025-12-01', rank: 4 }),
    ],
  });

  await liveEvents.emit('vote.count', {
    targetType: 'launch',
    targetId: '8',
    upvotes: 99,
    voteVersion: 99,
  });

  expect(screen.getByText('99 upvotes')).toBeOnTheScreen();
  expect(screen.getByText('#4')).toBeOnTheScreen();
  expect(screen.getByText('Opens Jan 31, 2026 at 4:00 PM')).toBeOnTheScreen();
  expect(screen.queryByText(/today’s board/)).toBeNull();
});

it('fetches the remaining watchers only when asked', async () => {
  const { user, api } = await openDashboard({ watcherCount: 2 });
  expect(api.inputsTo('listWatchers')).toEqual([]);

  api.answer(
    'listWatchers',
    page([aWatcher(), aWatcher({ id: '81', name: 'Slow Capital' })]),
  );
  await user.press(screen.getByText('Show more'));
  await settle();

  expect(screen.getByText('Slow Capital')).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
});

it('opens from My Listings with its figure already there', async () => {
  const { user, api } = await renderApp({
    path: '/me/listings',
    signedInAs: ada,
    answers: { listMyListings: page([aDashboard()]) },
  });
  api.delay('getDashboard');

  await user.press(screen.getByText('1,284 views this week'));

  expect(screen.getByText('$3,100')).toBeOnTheScreen();
  expect(api.inputsTo('getDashboard')).toEqual([{ id: '12' }]);
});

it('asks a visitor to sign in', async () => {
  await renderApp({ path });

  expect(screen.getByText('Sign in to follow your listings')).toBeOnTheScreen();
});

it('shows nothing of someone else’s product', async () => {
  await renderApp({
    path,
    signedInAs: ada,
    answers: { getDashboard: failing('forbidden') },
  });

  expect(screen.getByText('This isn’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Edit on website')).toBeNull();
});

describe('a view of a product page', () => {
  const productPage = `/products/${postloom.id}`;

  it('carries the same install id after a restart', async () => {
    const { api, restart } = await renderApp({ path: productPage });
    await restart();

    const [first, ...others] = api.inputsTo('recordView');
    expect(first).toEqual({ id: postloom.id, installId: expect.any(String) });
    expect(others).toEqual([first]);
  });

  it('carries the token of whoever is signed in', async () => {
    const { api } = await renderApp({ path: productPage, signedInAs: ada });

    expect(api.calls.find(({ name }) => name === 'recordView').token).toBe(
      tokenOf(ada),
    );
  });
});
