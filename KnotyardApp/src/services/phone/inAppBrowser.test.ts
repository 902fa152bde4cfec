import { AppState, Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { emitDeepLink } from '../../../test/deepLinks';
import { inAppBrowser } from './inAppBrowser';

jest.mock('react-native-inappbrowser-reborn');

const PAGE_URL = 'https://knotyard.example/threads/31';
const RETURN_URL = 'app.knotyard://signin/return';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

afterEach(() => jest.clearAllMocks());

describe('with an in-app browser', () => {
  beforeEach(() => {
    InAppBrowser.isAvailable.mockResolvedValue(true);
    InAppBrowser.open.mockResolvedValue({ type: 'cancel' });
  });

  it('closes the open page when a deep link arrives', async () => {
    InAppBrowser.open.mockImplementation(() => emitDeepLink('/threads/31'));

    await inAppBrowser.open(PAGE_URL);

    expect(InAppBrowser.close).toHaveBeenCalledTimes(1);
  });

  it('ignores a deep link after the page has closed', async () => {
    await inAppBrowser.open(PAGE_URL);

    await emitDeepLink('/threads/31');

    expect(InAppBrowser.close).not.toHaveBeenCalled();
  });

  it.each([
    [{ type: 'success', url: `${RETURN_URL}?code=1` }, `${RETURN_URL}?code=1`],
    [{ type: 'cancel' }, null],
    [{ type: 'dismiss' }, null],
  ])('maps the auth result %j to %j', async (result, expected) => {
    InAppBrowser.openAuth.mockResolvedValue(result);

    expect(await inAppBrowser.openAuth(PAGE_URL, RETURN_URL)).toBe(expected);
  });
});

describe('with only the system browser', () => {
  beforeEach(() => InAppBrowser.isAvailable.mockResolvedValue(false));

  it('resolves openAuth to the redirect URL', async () => {
    const result = inAppBrowser.openAuth(PAGE_URL, RETURN_URL);
    await flushPromises();

    await emitDeepLink('/signin/return?code=1');

    expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
    expect(await result).toBe(`${RETURN_URL}?code=1`);
  });

  it('resolves openAuth to null when the app resumes without a redirect', async () => {
    const result = inAppBrowser.openAuth(PAGE_URL, RETURN_URL);
    await flushPromises();

    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState('active');

    expect(await result).toBeNull();
  });
});
