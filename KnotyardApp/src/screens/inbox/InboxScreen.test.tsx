import { screen } from '@testing-library/react-native';
import { ada } from '../../../test/fixtures/basics';
import {
  aConversation,
  aMessage,
  anInbox,
  blockOfNoor,
  noor,
} from '../../../test/fixtures/inbox';
import { renderApp, settle } from '../../../test/renderApp';

const openInbox = (...conversations) =>
  renderApp({
    path: '/inbox',
    signedInAs: ada,
    answers: {
      listConversations: anInbox(...conversations),
      blockPerson: blockOfNoor,
    },
  });

const tab = name => screen.getByRole('tab', { name });

it('asks a visitor to sign in, and requests nothing private', async () => {
  const { api } = await renderApp({ path: '/inbox' });

  expect(screen.getByText('Sign in to see your messages')).toBeOnTheScreen();
  expect(api.inputsTo('listConversations')).toEqual([]);
});

it('offers a new conversation on the website when there is none', async () => {
  const { user, api } = await openInbox();

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  await user.press(screen.getByText('New conversation'));
  expect(api.inputsTo('createHandoff')).toEqual([
    { path: '/conversations/new' },
  ]);
});

it('shows each conversation’s person, last message and unread mark', async () => {
  await openInbox(
    aConversation({ unreadCount: 3 }),
    aConversation({
      id: '71',
      otherParty: null,
      productName: null,
      state: 'reported',
      unreadCount: 0,
      lastMessage: aMessage({ senderId: ada.id, body: 'No,\nthanks' }),
    }),
  );

  for (const text of [
    'Noor Haddad',
    'Congratulations on the launch.',
    '6 min ago · About Tidepool',
    'Deleted account',
    'You: No, thanks',
    'Reported',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('img', { name: /unread/ })).toHaveAccessibleName(
    '3 unread',
  );
  expect(tab('Inbox, 1 unread')).toBeOnTheScreen();
});

it('raises the badge from any tab when a message arrives', async () => {
  const { api, liveEvents } = await renderApp({ signedInAs: ada });
  expect(tab('Inbox')).toHaveAccessibleName('Inbox');

  api.answer('listConversations', anInbox(aConversation()));
  await liveEvents.emit('message.new', aMessage());

  expect(tab('Inbox, 1 unread')).toBeOnTheScreen();
});

it('names the other person before the messages have loaded', async () => {
  const { user, api } = await openInbox(aConversation());
  api.delay('listMessages');

  await user.press(screen.getByText('Noor Haddad'));

  expect(
    screen.getByRole('heading', { name: 'Noor Haddad' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('About Tidepool')).toBeOnTheScreen();
  expect(api.inputsTo('listMessages')).toHaveLength(1);
});

it('clears the badge on a block, and keeps it clear after a restart', async () => {
  const { user, api, restart } = await openInbox(
    aConversation({ unreadCount: 3 }),
  );
  await user.press(screen.getByText('Noor Haddad'));
  await settle();
  api.fail('listConversations', 'unreachable');
  api.fail('listMessages', 'unreachable');

  await user.press(screen.getByLabelText('More options for Noor Haddad'));
  await user.press(screen.getByText('Block Noor Haddad'));
  await user.press(screen.getByRole('button', { name: 'Block' }));
  await settle();

  expect(api.inputsTo('blockPerson')).toEqual([{ blockedId: noor.id }]);
  expect(tab('Inbox')).toHaveAccessibleName('Inbox');

  await restart();
  expect(tab('Inbox')).toHaveAccessibleName('Inbox');
  await restart('/conversations/70');
  expect(screen.queryByText('Congratulations on the launch.')).toBeNull();
});
