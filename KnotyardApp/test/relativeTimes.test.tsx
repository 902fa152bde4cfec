import { screen } from '@testing-library/react-native';
import { aNotification, notificationPage } from './fixtures/alerts';
import { ada } from './fixtures/basics';
import { renderApp, settle } from './renderApp';

const advanceHours = async hours => {
  jest.setSystemTime(Date.now() + hours * 3_600_000);
  await settle(60_000);
};

test('the Offline banner updates the age of the saved data', async () => {
  const { setOnline } = await renderApp();
  await setOnline(false);

  await advanceHours(3);

  expect(screen.getByText('Saved 3 h ago')).toBeOnTheScreen();
});

test('a reply updates its age', async () => {
  await renderApp({ path: '/threads/31' });

  await advanceHours(3);

  expect(screen.getByText('3 h ago')).toBeOnTheScreen();
});

test('a notification updates its age', async () => {
  await renderApp({
    path: '/notifications',
    signedInAs: ada,
    answers: { listNotifications: notificationPage(aNotification()) },
  });

  await advanceHours(3);

  expect(screen.getByText('5 h ago')).toBeOnTheScreen();
});

test('a transcript updates its day label after midnight', async () => {
  await renderApp({ path: '/conversations/70', signedInAs: ada });

  await advanceHours(24);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
