import { screen } from '@testing-library/react-native';
import { ada, page } from '../../../test/fixtures/basics';
import {
  aPost,
  aThread,
  by,
  kenji,
  maren,
} from '../../../test/fixtures/community';
import { failing } from '../../../test/memoryApi';
import { renderApp, settle } from '../../../test/renderApp';
import { tap } from '../../../test/tap';

const open = (answers = {}) =>
  renderApp({ path: '/threads/31', signedInAs: ada, answers });

const withPosts = (posts, fields = {}) => ({ ...aThread(fields), posts });
const later = aPost({ id: '42', body: 'We charge by seat.', ...by(ada) });

it('shows a thread and its first replies from one request', async () => {
  const { api } = await open();

  expect(screen.getByText('By call or by seat?')).toBeOnTheScreen();
  expect(screen.getByText('By call, with a cap.')).toBeOnTheScreen();
  expect(api.inputsTo('getThread')).toHaveLength(1);
  expect(api.inputsTo('listPosts')).toEqual([]);
});

it('continues from where the first replies end, also after a failure', async () => {
  const { api } = await open({
    getThread: withPosts(page([aPost()], 'next')),
    listPosts: failing('timeout'),
  });
  await settle(10_000);
  api.answer('listPosts', page([later]));
  await tap('Try again');

  expect(api.inputsTo('listPosts').at(-1)).toEqual({
    id: '31',
    cursor: 'next',
  });
  expect(screen.getByText('By call, with a cap.')).toBeOnTheScreen();
  expect(screen.getByText('We charge by seat.')).toBeOnTheScreen();
});

it('upvotes a reply apart from its thread', async () => {
  const { api } = await open();
  await tap('Upvote the reply by Kenji Sato, 10 votes');

  expect(api.inputsTo('castVote')).toEqual([
    { targetType: 'post', targetId: '41' },
  ]);
  expect(
    screen.getByRole('button', { name: /Kenji Sato, 11 votes/ }),
  ).toBeSelected();
  expect(
    screen.getByRole('button', { name: /API\?, 10 votes/ }),
  ).not.toBeSelected();
});

it('comes back from the website with the new reply first, past any cache', async () => {
  const { api, browser, closeBrowser } = await open();
  await tap('Reply');
  expect(browser.opened).toEqual([expect.stringContaining('to=/threads/31')]);

  api.answer('getThread', withPosts(page([aPost()]), { replyCount: 2 }));
  api.answer('listPosts', (_, { fresh }) =>
    page(fresh ? [later, aPost()] : [aPost()]),
  );
  await closeBrowser();
  await settle();

  expect(screen.getByRole('radio', { name: 'Newest' })).toBeChecked();
  expect(screen.getByText('We charge by seat.')).toBeOnTheScreen();
});

it('keeps the order when nothing was posted', async () => {
  const { closeBrowser } = await open();
  await tap('Reply');
  await closeBrowser();

  expect(screen.getByRole('radio', { name: 'Oldest' })).toBeChecked();
});

it('opens web addresses, and leaves all other text as it was typed', async () => {
  const body = '*See* https://a.example/x, not ftp://b.example or <b>';
  const { browser } = await open({
    getThread: withPosts(page([aPost({ body })])),
  });

  expect(screen.getByText(body)).toBeOnTheScreen();
  await tap(/example/, 'link');
  expect(browser.opened).toEqual(['https://a.example/x']);
});

it('reports a reply', async () => {
  const { api } = await open({ fileReport: {} });
  await tap('More options for the reply by Kenji Sato');
  await tap('Report reply', 'menuitem');
  await tap(/Spam/, 'radio');
  await tap('Send report');

  expect(api.inputsTo('fileReport')).toMatchObject([
    { targetType: 'post', targetId: '41', reason: 'spam' },
  ]);
});

it('hides the replies of someone blocked', async () => {
  await open({ getBlockedIds: { ids: [kenji.id] } });

  expect(screen.getByText('No replies to show')).toBeOnTheScreen();
  expect(screen.queryByText('By call, with a cap.')).toBeNull();
});

it('covers a thread by someone blocked', async () => {
  await open({ getBlockedIds: { ids: [maren.id] } });

  expect(screen.getByText('You’ve blocked this author')).toBeOnTheScreen();
  expect(screen.queryByText('How do you price an API?')).toBeNull();
});

it('offers no reply offline, or once the thread is gone', async () => {
  const { api, setOnline } = await open();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Reply' })).toBeDisabled();

  api.fail('getThread', 'not_found');
  await setOnline(true);
  expect(screen.getByText('This isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});
