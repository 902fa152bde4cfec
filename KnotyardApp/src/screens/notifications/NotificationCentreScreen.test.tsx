import { screen } from '@testing-library/react-native';
import { aNotification, notificationPage } from '../../../test/fixtures/alerts';
import { ada, NOW } from '../../../test/fixtures/basics';
import { renderApp, settle } from '../../../test/renderApp';

const live = aNotification({ id: '2' });
const watched = aNotification({
  id: '1',
  kind: 'investor_watch',
  title: 'Northlight Fund is watching Tidepool',
});
const asRead = notification => ({ ...notification, readAt: NOW });

const openApp = (path, ...items) =>
  renderApp({
    path,
    signedInAs: ada,
    answers: { listNotifications: notificationPage(...items) },
  });
const button = name => screen.getByRole('button', { name });

it('asks a visitor to sign in, and the server for nothing', async () => {
  const { user, api } = await renderApp();
  await user.press(button('Notifications'));

  expect(button('Sign in')).toBeOnTheScreen();
  expect(api.inputsTo('listNotifications')).toEqual([]);
});

it('counts what is unread on the bell as it arrives, and opens with no wait', async () => {
  const { user, api, liveEvents } = await openApp('/', watched);
  expect(button('Notifications, 1 unread')).toBeOnTheScreen();

  api.answer('listNotifications', notificationPage(live, watched));
  await liveEvents.emit('notification.new', live);
  api.delay('listNotifications');
  await user.press(button('Notifications, 2 unread'));

  expect(screen.getByText(live.title)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Unread')).toHaveLength(2);
});

it('opens a notification’s target and marks it read', async () => {
  const { user, api } = await openApp('/notifications', live, watched);
  await user.press(screen.getByText(live.title));
  await settle();

  expect(screen.getByRole('heading', { name: 'Tidepool' })).toBeOnTheScreen();
  expect(api.inputsTo('markNotificationRead')).toEqual([{ id: live.id }]);
});

it('marks all that it shows read', async () => {
  const { user, api } = await openApp('/notifications', live, watched);
  api.answer(
    'listNotifications',
    notificationPage(asRead(live), asRead(watched)),
  );
  await user.press(button('Mark all read'));
  await settle();

  expect(api.inputsTo('markAllNotificationsRead')).toEqual([
    { throughId: live.id },
  ]);
  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen();
});

it('shows a kind from a newer server, and says why it can’t open it', async () => {
  const { user } = await openApp(
    '/notifications',
    aNotification({ kind: 'award', title: 'You won', targetRef: '/awards/4' }),
  );
  await user.press(screen.getByText('You won'));
  await settle();

  expect(screen.getByText('Update Knotyard to open this.')).toBeOnTheScreen();
});

it('says what will appear while there is nothing', async () => {
  await openApp('/notifications');

  expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
});

it('never truncates a title, which ends with what happened', async () => {
  await openApp('/notifications', watched);

  expect(screen.getByText(watched.title)).toHaveProp('numberOfLines', 0);
});
