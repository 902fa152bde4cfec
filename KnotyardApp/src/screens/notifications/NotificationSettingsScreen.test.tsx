import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { defaultPrefs } from '../../../test/fixtures/alerts';
import { ada, page } from '../../../test/fixtures/basics';
import { failing } from '../../../test/memoryApi';
import { createTestGateway, leaveAndReturn } from '../../../test/pushGateway';
import { renderApp, settle } from '../../../test/renderApp';

const openSettings = (setup = {}) =>
  renderApp({ path: '/me/notifications', signedInAs: ada, ...setup });
const toggle = name => screen.getByRole('switch', { name });

it('flips one switch at once, and saves just that one', async () => {
  const { user, api } = await openSettings();
  api.answer('setNotificationPref', change => ({
    ...defaultPrefs[0],
    ...change,
  }));
  api.delay('listNotificationPrefs');
  const release = api.delay('setNotificationPref');

  await user.press(toggle('New message: Push'));
  await settle();
  expect(toggle('New message: Push')).not.toBeChecked();

  release();
  await settle();
  expect(toggle('New message: Push')).not.toBeChecked();
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
  expect(api.inputsTo('setNotificationPref')).toEqual([
    { kind: 'message', push: false },
  ]);
});

it('puts a switch back, and says why, when saving fails', async () => {
  const { user } = await openSettings({
    answers: { setNotificationPref: failing('unreachable') },
  });
  await user.press(toggle('Launch goes live: Email'));
  await settle();

  expect(toggle('Launch goes live: Email')).not.toBeChecked();
  expect(screen.getByText('Knotyard can’t be reached.')).toBeOnTheScreen();
});

it('disables the switches offline', async () => {
  const { setOnline } = await openSettings();
  await setOnline(false);

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(10);
});

it('leaves out a kind from a newer server', async () => {
  const newer = { ...defaultPrefs[0], kind: 'award' };
  await openSettings({
    answers: { listNotificationPrefs: page([...defaultPrefs, newer]) },
  });

  expect(screen.getAllByRole('switch')).toHaveLength(10);
});

it('sends someone with no address to Security before mail goes on', async () => {
  const { user, browser } = await openSettings({
    answers: {
      setNotificationPref: failing('email_needed'),
      createHandoff: ({ path }) => ({ url: `https://knotyard.example${path}` }),
    },
  });
  await user.press(toggle('New message: Email'));
  await settle();
  await user.press(screen.getByRole('button', { name: 'Open Security' }));

  expect(browser.opened).toEqual([
    'https://knotyard.example/settings/security',
  ]);
});

it('says so when the build has no push gateway', async () => {
  await openSettings();

  expect(screen.getByText('This build doesn’t receive push')).toBeOnTheScreen();
});

it('points to system settings while push is denied, and registers once allowed', async () => {
  const push = createTestGateway('denied');
  const { user, api } = await openSettings({ services: { push } });
  expect(screen.getByText('Push is off for Knotyard')).toBeOnTheScreen();
  expect(push.register).not.toHaveBeenCalled();

  await user.press(
    screen.getByRole('button', { name: 'Open system settings' }),
  );
  expect(Linking.openSettings).toHaveBeenCalled();
  push.permission = 'granted';
  await leaveAndReturn();

  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  expect(api.inputsTo('registerDevice')).toHaveLength(1);
});
