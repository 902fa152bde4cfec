import { screen } from '@testing-library/react-native';
import { ada, page } from '../../../test/fixtures/basics';
import {
  aConversation,
  anInbox,
  blockOfNoor,
  noor,
} from '../../../test/fixtures/inbox';
import { pullToRefresh, renderApp, settle } from '../../../test/renderApp';
import { tap } from '../../../test/tap';

const openBlockedUsers = () =>
  renderApp({
    path: '/me/blocked',
    signedInAs: ada,
    answers: { listBlocks: page([blockOfNoor]), unblockPerson: undefined },
  });

it('unblocks someone, which brings their conversation back', async () => {
  const { user, api } = await openBlockedUsers();
  api.answer('listBlocks', page([]));
  api.answer('listConversations', anInbox(aConversation()));

  await user.press(screen.getByLabelText('Unblock Noor Haddad'));
  await settle();
  expect(api.inputsTo('unblockPerson')).toEqual([{ blockedId: noor.id }]);
  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();

  await user.press(screen.getByLabelText('Back'));
  expect(screen.getByLabelText('Inbox, 1 unread')).toBeOnTheScreen();
});

it('keeps them listed, and says why, when that fails', async () => {
  const { user, api } = await openBlockedUsers();
  api.fail('unblockPerson', 'unreachable');

  await user.press(screen.getByLabelText('Unblock Noor Haddad'));
  await settle();

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
  expect(screen.getByText('Noor Haddad')).toBeOnTheScreen();
});

it('still lets a blocked person be reported', async () => {
  const { user, api } = await openBlockedUsers();

  await user.press(screen.getByLabelText('More options for Noor Haddad'));
  await user.press(screen.getByText('Report person'));
  expect(
    screen.getByText(/can read the messages between you/),
  ).toBeOnTheScreen();
  await user.press(screen.getByText('Abuse'));
  await user.press(screen.getByText('Send report'));

  expect(api.inputsTo('fileReport')).toMatchObject([
    { targetType: 'person', targetId: noor.id, reason: 'abuse' },
  ]);
});

it('ignores a list response that predates the unblock', async () => {
  const { api } = await openBlockedUsers();
  const releaseList = api.delay('listBlocks');
  await pullToRefresh();
  api.answer('listBlocks', page([]));

  await tap('Unblock Noor Haddad');
  releaseList();
  await settle();

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});
