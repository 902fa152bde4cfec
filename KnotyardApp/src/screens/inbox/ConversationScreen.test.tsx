import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { ada, NOW } from '../../../test/fixtures/basics';
import { aMessage, aTranscript } from '../../../test/fixtures/inbox';
import { failing } from '../../../test/memoryApi';
import { renderApp, settle } from '../../../test/renderApp';

const openConversation = listMessages =>
  renderApp({
    path: '/conversations/70',
    signedInAs: ada,
    answers: { listMessages },
  });

const spokenMessages = () =>
  screen.getAllByRole('article').map(({ props }) => props['aria-label']);

it('shows who said what, by day in the viewer’s zone, with one time for a run', async () => {
  const own = { senderId: ada.id, readAt: NOW };
  await openConversation(
    aTranscript([
      aMessage({
        id: '4',
        body: 'Thanks!',
        sentAt: '2026-01-07T18:45:00Z',
        ...own,
      }),
      aMessage({ id: '3', body: 'Well done', sentAt: '2026-01-07T18:42:00Z' }),
      aMessage({ id: '2', body: 'Morning', sentAt: '2026-01-07T18:41:00Z' }),
      aMessage({ id: '1', body: 'Hello', sentAt: '2026-01-07T02:00:00Z' }),
    ]),
  );

  expect(spokenMessages().sort()).toEqual([
    'Noor Haddad: Hello',
    'Noor Haddad: Morning',
    'Noor Haddad: Well done',
    'You: Thanks!',
  ]);
  for (const text of [
    'Yesterday',
    '6:00 PM',
    'Today',
    '10:42 AM',
    '10:45 AM · Read',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('10:41 AM')).toBeNull();
});

it('pages back to earlier messages, with a retry when they don’t come', async () => {
  const newest = { ...aTranscript(), nextCursor: 'earlier' };
  const { user, api } = await openConversation(({ cursor }) =>
    cursor ? failing('timeout')() : newest,
  );
  await settle();

  api.answer(
    'listMessages',
    aTranscript([aMessage({ id: '1', body: 'Hello' })]),
  );
  await user.press(screen.getByText('Try again'));
  await settle();

  expect(api.inputsTo('listMessages').at(-1)).toEqual({
    id: '70',
    cursor: 'earlier',
  });
  expect(spokenMessages()).toHaveLength(2);
});

it('marks messages read as they arrive, but not behind the person’s back', async () => {
  const { api, liveEvents } = await openConversation(aTranscript());
  const marked = () =>
    api.inputsTo('markConversationRead').map(({ throughId }) => throughId);
  expect(marked()).toEqual(['700']);

  api.delay('listMessages');
  act(() => focusManager.setFocused(false));
  const arrival = aMessage({ id: '701', body: 'A call next week?' });
  await liveEvents.emit('message.new', arrival);
  await liveEvents.emit('message.new', arrival);
  expect(screen.getByText('A call next week?')).toBeOnTheScreen();
  expect(marked()).toEqual(['700']);

  act(() => focusManager.setFocused(true));
  await settle();
  expect(marked()).toEqual(['700', '701']);
});

it('has no composer once the other account is gone', async () => {
  await openConversation(
    aTranscript(undefined, { otherParty: null, canReply: false }),
  );

  expect(screen.getByText(/can no longer receive/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('shows nothing of a conversation that isn’t the viewer’s', async () => {
  await openConversation(failing('not_found'));

  expect(screen.getByText('This isn’t available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
