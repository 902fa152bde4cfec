import { fireEvent, screen } from '@testing-library/react-native';
import { ada, ben } from '../../../test/fixtures/basics';
import { aMessage, aTranscript } from '../../../test/fixtures/inbox';
import { renderApp, settle } from '../../../test/renderApp';
import { completeSignIn } from '../../../test/signIn';
import { TranscriptLine } from '../../components/inbox/TranscriptLine';

const TEXT = 'Tuesday works for me';

const field = () => screen.getByLabelText('Message');
const sendButton = () => screen.getByRole('button', { name: 'Send' });
const bubbles = () => screen.queryAllByLabelText(`You: ${TEXT}`);

const startTyping = async () => {
  const app = await renderApp({ path: '/conversations/70', signedInAs: ada });
  fireEvent.changeText(field(), TEXT);
  return {
    ...app,
    send: async () => {
      await app.user.press(sendButton());
      await settle();
    },
    /** Has the server keep a message, and gives its record. */
    store: ({ clientId, body }) => {
      const message = aMessage({ id: '701', senderId: ada.id, clientId, body });
      app.api.answer('listMessages', aTranscript([message, aMessage()]));
      return message;
    },
  };
};

it('shows a message at once, and once only when it is confirmed twice', async () => {
  const { api, liveEvents, send, store } = await startTyping();
  api.answer('sendMessage', store);
  const release = api.delay('sendMessage');

  await send();
  expect(bubbles()).toHaveLength(1);
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('');

  await liveEvents.emit('message.new', store(api.inputsTo('sendMessage')[0]));
  release();
  await settle();
  expect(bubbles()).toHaveLength(1);
  expect(screen.queryByText('Sending…')).toBeNull();
});

it('keeps the text through leaving, a restart and a failure, until it is sent', async () => {
  const { user, api, restart, send, store } = await startTyping();
  await user.press(screen.getByLabelText('Back'));
  await restart();
  expect(field()).toHaveDisplayValue(TEXT);

  api.fail('sendMessage', 'timeout');
  await send();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Your message wasn’t sent. This is taking too long.',
  );
  expect(bubbles()).toHaveLength(0);
  expect(field()).toHaveDisplayValue(TEXT);

  api.answer('sendMessage', store);
  await send();
  await restart();
  const [first, retry] = api.inputsTo('sendMessage');
  expect(retry).toEqual(first);
  expect(bubbles()).toHaveLength(1);
  expect(field()).toHaveDisplayValue('');
});

it('retries under the same id after closing mid-send, and a new one after an edit', async () => {
  const { api, restart, send } = await startTyping();
  api.answer('sendMessage', () => new Promise(() => {}));
  await send();
  await restart();

  api.fail('sendMessage', 'timeout');
  await send();
  fireEvent.changeText(field(), 'Wednesday, rather');
  await send();

  const [first, retry, edited] = api.inputsTo('sendMessage');
  expect(retry).toEqual(first);
  expect(edited.clientId).not.toBe(first.clientId);
});

it('keeps what was typed meanwhile, and takes out what proves to have arrived', async () => {
  const { api, liveEvents, send, store } = await startTyping();
  api.fail('sendMessage', 'timeout');
  const release = api.delay('sendMessage');
  await send();
  fireEvent.changeText(field(), 'At ten?');

  release();
  await settle();
  expect(field().props.value).toBe(`${TEXT}\nAt ten?`);

  store(api.inputsTo('sendMessage')[0]);
  await liveEvents.reconnect();
  expect(bubbles()).toHaveLength(1);
  expect(field()).toHaveDisplayValue('At ten?');
});

it('sends 1 to 2,000 characters, and nothing while offline', async () => {
  const { setOnline } = await startTyping();

  fireEvent.changeText(field(), ' \n ');
  expect(sendButton()).toBeDisabled();

  fireEvent.changeText(field(), 'x'.repeat(2001));
  expect(sendButton()).toBeDisabled();
  expect(screen.getByText('2,001 of 2,000 characters')).toBeOnTheScreen();

  fireEvent.changeText(field(), '🪢'.repeat(2000));
  expect(sendButton()).toBeEnabled();

  await setOnline(false);
  expect(sendButton()).toBeDisabled();
});

it('renders no message again for a keystroke', async () => {
  const renderLine = jest.spyOn(TranscriptLine, 'type');
  const { user } = await startTyping();
  await settle();
  expect(renderLine).toHaveBeenCalled();
  renderLine.mockClear();

  await user.type(field(), ', at ten');

  expect(field()).toHaveDisplayValue(`${TEXT}, at ten`);
  expect(renderLine).not.toHaveBeenCalled();
  renderLine.mockRestore();
});

describe('after a 401 on send', () => {
  const sendWithExpiredSession = async () => {
    const app = await startTyping();
    app.api.fail('sendMessage', 'signed_out');
    await app.send();
    return app;
  };

  it('restores the draft for the same account', async () => {
    await sendWithExpiredSession();

    await completeSignIn(ada);

    expect(field()).toHaveDisplayValue(TEXT);
  });

  it('does not restore the draft for another account', async () => {
    await sendWithExpiredSession();

    await completeSignIn(ben);

    expect(field()).toHaveDisplayValue('');
  });

  it('removes the draft from storage', async () => {
    const { storage } = await sendWithExpiredSession();

    expect([...storage.items.values()].join()).not.toContain(TEXT);
  });
});
