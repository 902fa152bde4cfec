import { AppState, Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import type { Browser } from '../services';

// Without this, Android closes the page when its user leaves to fetch a code.
const OPTIONS = { showInRecents: true };

/** Resolves on coming back to the app, to the link that led back if one did. */
const visitSystemBrowser = async (url: string): Promise<string | null> => {
  await Linking.openURL(url);
  return new Promise(resolve => {
    const finish = (link: string | null): void => {
      listeners.forEach(listener => listener.remove());
      resolve(link);
    };
    const listeners = [
      Linking.addEventListener('url', event => finish(event.url)),
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          finish(null);
        }
      }),
    ];
  });
};

export const inAppBrowser: Browser = {
  open: async url => {
    await ((await InAppBrowser.isAvailable())
      ? InAppBrowser.open(url, OPTIONS)
      : visitSystemBrowser(url));
  },
  openAuth: async (url, returnUrl) => {
    if (!(await InAppBrowser.isAvailable())) {
      const link = await visitSystemBrowser(url);
      return link?.startsWith(returnUrl) ? link : null;
    }
    const result = await InAppBrowser.openAuth(url, returnUrl, OPTIONS);
    return result.type === 'success' ? result.url : null;
  },
};
