import { screen } from '@testing-library/react-native';
import { aNotification, notificationPage } from './fixtures/alerts';
import { ada } from './fixtures/basics';
import { aPriceChange, harborhost } from './fixtures/stacks';
import { renderApp, settle } from './renderApp';
import { tap } from './tap';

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

test.each(['Threads', 'Articles', 'Shipping now', 'Milestones'])(
  'a row in %s updates its age',
  async tab => {
    await renderApp({ path: '/community' });
    await tap(tab, 'tab');

    await advanceHours(3);

    expect(screen.getByText(/5 h ago$/)).toBeOnTheScreen();
  },
);

test('an article updates its age', async () => {
  await renderApp({ path: '/articles/70' });

  await advanceHours(3);

  expect(screen.getByText(/5 h ago$/)).toBeOnTheScreen();
});

test('a product updates the age of its revenue data', async () => {
  await renderApp({ path: '/products/11' });

  await advanceHours(3);

  expect(screen.getByText('Verified by Ledgerline, 3 h ago')).toBeOnTheScreen();
});

test('an announced price change takes effect on its date', async () => {
  const priceChanges = [aPriceChange({ date: '2026-01-08' })];
  await renderApp({
    path: '/tools/31',
    answers: { getTool: { ...harborhost, priceChanges } },
  });

  await advanceHours(24);

  expect(screen.getByText('Jan 8, 2026')).toBeOnTheScreen();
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
