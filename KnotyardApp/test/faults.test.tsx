// Corrupt storage is tested in store/runtime.test.tsx, the HTTP client's error
// mapping in services/httpApi.test.ts, and unknown notification kinds and live
// events in screens/notifications.
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import * as Keychain from 'react-native-keychain';
import { createHttpApi } from '../src/services/httpApi';
import { keychainVault } from '../src/services/phone/keychainVault';
import { ada, ben, tokenOf } from './fixtures/basics';
import { aBoard, aBoardEntry, postloom } from './fixtures/discover';
import { SERVER_URL } from './phone';
import { pullToRefresh, renderApp } from './renderApp';
import { completeSignIn, fillIn } from './signIn';
import { tap } from './tap';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const CRASH_TITLE = 'This screen ran into a problem';

describe.each([
  ['rejects', () => Promise.reject(new Error('Keystore operation failed'))],
  ['resolves to false', () => Promise.resolve(false)],
])('when every keychain call %s', (_, implementation) => {
  const services = { vault: keychainVault };

  beforeEach(() => {
    Keychain.getGenericPassword.mockImplementation(implementation);
    Keychain.setGenericPassword.mockImplementation(implementation);
    Keychain.resetGenericPassword.mockImplementation(implementation);
  });

  it('starts signed out, with the launch board', async () => {
    const { api } = await renderApp({ services, signedInAs: ada });

    expect(screen.getByText('Postloom')).toBeOnTheScreen();
    expect(api.calls.filter(call => call.token)).toEqual([]);
  });

  it('keeps a new session in memory', async () => {
    const { api } = await renderApp({ services });

    await tap(/^Upvote Postloom/);
    await completeSignIn(ben);

    expect(api.calls).toContainEqual(
      expect.objectContaining({ name: 'castVote', token: tokenOf(ben) }),
    );
  });
});

describe.each([200, 502])('when a proxy sends HTML with status %i', status => {
  const ERROR_MESSAGE = 'Knotyard isn’t answering properly just now.';
  const htmlResponse = { status, headers: {}, data: '<html>Gateway</html>' };
  const boardResponse = {
    status: 200,
    headers: {},
    data: JSON.stringify(aBoard([aBoardEntry(postloom)])),
  };

  /** Renders the app on the real HTTP client, over an in-memory transport. */
  const renderBehindProxy = async (proxy: { isFailing: boolean }) => {
    axios.defaults.adapter = async ({ url }) =>
      url.endsWith('/launches') && !proxy.isFailing
        ? { ...boardResponse }
        : { ...htmlResponse };
    await renderApp({ services: { api: createHttpApi(SERVER_URL) } });
  };

  it('shows a retry row that loads the list after recovery', async () => {
    const proxy = { isFailing: true };
    await renderBehindProxy(proxy);
    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();

    proxy.isFailing = false;
    await tap('Try again');

    expect(screen.getByText('Postloom')).toBeOnTheScreen();
  });

  it('keeps the rows that were already loaded', async () => {
    const proxy = { isFailing: false };
    await renderBehindProxy(proxy);

    proxy.isFailing = true;
    await pullToRefresh();

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Postloom')).toBeOnTheScreen();
  });
});

test.each([
  [{ status: 413 }, /That’s too much to send at once\./],
  [{ status: 429, retryAfterSeconds: 30 }, /Try again in 30 seconds\./],
  [{ status: 429 }, /Try again in a little while\./],
])(
  'a message rejected with %j is explained and stays in the composer',
  async (details, expectedMessage) => {
    const { api } = await renderApp({
      path: '/conversations/70',
      signedInAs: ada,
    });
    api.fail('sendMessage', 'unreadable', details);

    await fillIn('Message', 'Thank you.');
    await tap('Send');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Thank you.')).toBeOnTheScreen();
  },
);

describe('when rendering throws', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  const renderBrokenProduct = () =>
    renderApp({
      path: '/products/11',
      answers: { getProduct: { ...postloom, launches: null } },
    });

  it('recovers on retry, without the cached response that caused it', async () => {
    const { api } = await renderBrokenProduct();
    expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();

    api.answer('getProduct', postloom);
    await tap('Try again');

    expect(screen.getByText('Visit website')).toBeOnTheScreen();
  });

  it('keeps Back working on a pushed screen', async () => {
    await renderBrokenProduct();

    await tap('Back');

    expect(screen.getByText('Postloom')).toBeOnTheScreen();
  });

  it('keeps the other tabs working', async () => {
    const brokenEntry = aBoardEntry(postloom, { product: null });
    await renderApp({ answers: { listLaunches: aBoard([brokenEntry]) } });
    expect(screen.getByText(CRASH_TITLE)).toBeOnTheScreen();

    await tap('Community', 'tab');

    expect(screen.getByText('How do you price an API?')).toBeOnTheScreen();
  });

  it('contains an error in the sign-in sheet, which is outside every screen', async () => {
    await renderApp({ answers: { listProviders: {} } });
    await tap(/^Upvote Postloom/);
    expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();

    await tap('Close');

    expect(screen.getByText('Postloom')).toBeOnTheScreen();
  });
});
