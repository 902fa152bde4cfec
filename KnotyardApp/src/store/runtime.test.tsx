import { screen } from '@testing-library/react-native';
import { ada, ben } from '../../test/fixtures/basics';
import { aProduct } from '../../test/fixtures/discover';
import { createPhone } from '../../test/phone';
import { pullToRefresh, renderApp, settle } from '../../test/renderApp';
import { completeSignIn } from '../../test/signIn';

const upvote = () => screen.getByRole('button', { name: /^Upvote Postloom/ });

test.each([
  ['cut short', saved => saved.slice(0, 40)],
  ['not ours', () => '{"clientState":7}'],
  ['of another shape', saved => saved.replaceAll('"product":', '"listing":')],
])('saved data that is %s is set aside', async (_, damage) => {
  const { storage, restart } = await renderApp();
  await settle(2000);
  storage.items.set('reads', damage(storage.items.get('reads')));
  storage.items.set('state', '{');

  await restart();

  expect(screen.getByText('Postloom')).toBeOnTheScreen();
});

test('an answer too large to save leaves room for the rest', async () => {
  const { user, storage } = await renderApp({
    answers: { getProduct: aProduct({ tagline: 'long '.repeat(100_000) }) },
  });

  await user.press(screen.getByText('Postloom'));
  await settle(2000);

  expect(storage.items.get('reads')).toContain('listLaunches');
  expect(storage.items.get('reads')).not.toContain('getProduct');
});

test('with no keychain and no disk, a sign-in still lasts until the app closes', async () => {
  const broken = () => Promise.reject(new Error('The disk is full'));
  const { api, user } = await renderApp({
    services: {
      storage: { getItem: broken, setItem: broken, removeItem: broken },
      vault: { ...createPhone().vault, write: async () => false },
    },
  });

  await user.press(upvote());
  await completeSignIn(ben);

  expect(api.calls.find(call => call.name === 'castVote').token).toBe(
    'token-of-ben',
  );
});

test('a token that outlived an uninstall is cleared', async () => {
  const { api, storage, vault, restart } = await renderApp({ signedInAs: ada });
  await settle(2000);
  storage.items.clear();
  api.calls.length = 0;

  await restart();

  expect(vault.items.size).toBe(0);
  expect(api.calls.filter(call => call.token)).toEqual([]);
});

test('an answer for an account that has gone doesn’t reach the next one', async () => {
  const { api, user, storage, liveEvents } = await renderApp({
    signedInAs: ada,
  });
  const release = api.delay('castVote');
  await user.press(upvote());

  api.fail('getMyVotes', 'signed_out');
  await liveEvents.reconnect();
  expect(screen.getByText('Sign in again to continue')).toBeOnTheScreen();
  api.answer('getMyVotes', { launch: [], thread: [], post: [] });
  await completeSignIn(ben);
  release();
  await settle(2000);

  expect(upvote()).not.toBeSelected();
  expect([...storage.items.values()].join()).not.toMatch(
    /token-of|"answer","1"\]/,
  );
});

test('a removed product does not reappear after an offline restart', async () => {
  const { api, setOnline, restart } = await renderApp({ path: '/products/11' });
  api.fail('getProduct', 'not_found');
  await pullToRefresh();

  await setOnline(false);
  await restart();

  expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
});
