import { fireEvent, screen } from '@testing-library/react-native';
import { ada, ben } from '../../../../test/fixtures/basics';
import { postloom, tidepool } from '../../../../test/fixtures/discover';
import { aTranscript } from '../../../../test/fixtures/inbox';
import { renderApp, settle } from '../../../../test/renderApp';
import { completeSignIn } from '../../../../test/signIn';
import { tap } from '../../../../test/tap';

const note = () => screen.getByLabelText('Note (optional)');

const chooseReport = async user => {
  await user.press(screen.getByRole('button', { name: /^More options/ }));
  await user.press(screen.getByRole('menuitem', { name: /^Report/ }));
};

const send = async user => {
  await user.press(screen.getByText('Send report'));
  await settle();
};

const beginReport = async () => {
  const app = await renderApp({ path: '/conversations/70', signedInAs: ada });
  await chooseReport(app.user);
  return app;
};

it('needs a reason, and a note that fits', async () => {
  const { user, api } = await beginReport();

  fireEvent.changeText(note(), 'x'.repeat(501));
  await send(user);

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen();
  expect(api.inputsTo('fileReport')).toEqual([]);
});

it('keeps the note through a failure and a stray close, then marks the conversation', async () => {
  const { user, api } = await beginReport();
  await user.press(screen.getByText('Spam'));
  fireEvent.changeText(note(), ' Sells followers ');

  api.fail('fileReport', 'unreachable');
  await send(user);
  expect(screen.getByText('Knotyard can’t be reached.')).toBeOnTheScreen();
  await user.press(screen.getByLabelText('Close'));

  api.answer('fileReport', {});
  api.answer('listMessages', aTranscript(undefined, { state: 'reported' }));
  await chooseReport(user);
  await send(user);

  expect(api.inputsTo('fileReport')[1]).toEqual({
    targetType: 'conversation',
    targetId: '70',
    reason: 'spam',
    note: 'Sells followers',
  });
  expect(screen.getByText('Reported')).toBeOnTheScreen();
  expect(screen.getByText('Congratulations on the launch.')).toBeOnTheScreen();
});

it('carries a visitor on to the report once they have signed in', async () => {
  const { user } = await renderApp({ path: `/products/${postloom.id}` });

  await chooseReport(user);
  expect(screen.getByText('Sign in to report this')).toBeOnTheScreen();
  await completeSignIn(ada);

  expect(
    screen.getByRole('heading', { name: 'Report product' }),
  ).toBeOnTheScreen();
});

it('is not offered on one’s own things', async () => {
  await renderApp({ path: `/products/${tidepool.id}`, signedInAs: ada });

  expect(screen.getByRole('heading', { name: 'Tidepool' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^More options/)).toBeNull();
});

describe('after a 401 on submit', () => {
  const submitWithExpiredSession = async () => {
    const app = await renderApp({
      path: `/products/${postloom.id}`,
      signedInAs: ada,
    });
    app.api.fail('fileReport', 'signed_out');
    await chooseReport(app.user);
    await app.user.press(screen.getByText('Spam'));
    fireEvent.changeText(note(), 'Sells followers');
    await send(app.user);
    return app;
  };

  it('restores the note for the same account', async () => {
    await submitWithExpiredSession();

    await completeSignIn(ada);

    expect(note()).toHaveDisplayValue('Sells followers');
  });

  it('hides the note from a signed-out visitor', async () => {
    await submitWithExpiredSession();

    await tap('Close');

    expect(screen.queryByLabelText('Note (optional)')).not.toBeOnTheScreen();
  });

  it('gives another account an empty form', async () => {
    const { user } = await submitWithExpiredSession();

    await completeSignIn(ben);
    expect(screen.queryByLabelText('Note (optional)')).not.toBeOnTheScreen();
    await chooseReport(user);

    expect(note()).toHaveDisplayValue('');
  });
});
