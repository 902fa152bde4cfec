import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { emitDeepLink } from '../../test/deepLinks';
import { ada } from '../../test/fixtures/basics';
import { renderApp, settle } from '../../test/renderApp';
import { completeSignIn, fillIn } from '../../test/signIn';
import { tap } from '../../test/tap';

const openProductMenu = async () => {
  const app = await renderApp({ path: '/products/11', signedInAs: ada });
  await tap('More options for Postloom');
  return app;
};

const openReportSheet = async () => {
  const app = await openProductMenu();
  await tap(/^Report/, 'menuitem');
  return app;
};

const submitReportWithExpiredSession = async () => {
  const { api } = await openReportSheet();
  api.fail('fileReport', 'signed_out');
  await tap(/^Spam/, 'radio');
  await fillIn('Note (optional)', 'It links to a casino.');
  await tap('Send report');
};

describe('a sheet', () => {
  it('is the only Modal when a 401 opens it over another sheet', async () => {
    await submitReportWithExpiredSession();

    expect(screen.getByText('Sign in again to continue')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('returns with its input after the sheet above it closes', async () => {
    await submitReportWithExpiredSession();

    await completeSignIn(ada);

    expect(screen.getByDisplayValue('It links to a casino.')).toBeOnTheScreen();
  });

  it('closes on Android’s back button', async () => {
    await openReportSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  it('closes when a deep link opens another screen', async () => {
    await openReportSheet();

    await emitDeepLink('/tools');
    await settle();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  it('dismisses a keyboard that was open before it', async () => {
    await renderApp({ path: '/inbox' });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await tap('Sign in');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('a menu', () => {
  it('hides the screen behind it from screen readers until it closes', async () => {
    await openProductMenu();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

    await tap('Close');
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  it('closes when a deep link opens another screen', async () => {
    await openProductMenu();

    await emitDeepLink('/tools');
    await settle();

    expect(screen.queryByRole('menuitem')).toBeNull();
  });

  it('consumes Android’s back button and closes', async () => {
    await renderApp();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    fireEvent.press(screen.getByLabelText('Menu'));
    await settle();
    platform.restore();
    const [, handleBackPress] = addListener.mock.lastCall;

    const wasConsumed = await act(async () => handleBackPress());

    expect(wasConsumed).toBe(true);
    expect(screen.queryByRole('menuitem')).toBeNull();
  });
});
