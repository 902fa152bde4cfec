import { AppState, Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import type { Browser } from '../services';

// These replace the library's defaults; they are not merged with them.
const OPTIONS = {
  // iOS: when false, closing the page can also dismiss the sheet under it.
  animated: true,
  // iOS: when false, a swipe can close the page without resolving `open`.
  modalEnabled: true,
  // Android: when false, switching to the mail app closes the page.
  showInRecents: true,
};

const openInAppBrowser = async (url: string): Promise<void> => {
  // On iOS a deep link would otherwise navigate behind the open page.
  const subscription = Linking.addEventListener('url', () =>
    InAppBrowser.close(),
  );
  try {
    await InAppBrowser.open(url, OPTIONS);
  } finally {
    subscription.remove();
  }
};

/** Resolves on coming back to the app, to the link that led back if one did. */
const openSystemBrowser = async (url: string): Promise<string | null> => {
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
      ? openInAppBrowser(url)
      : openSystemBrowser(url));
  },
  openAuth: async (url, returnUrl) => {
    if (!(await InAppBrowser.isAvailable())) {
      const link = await openSystemBrowser(url);
      return link?.startsWith(returnUrl) ? link : null;
    }
    const result = await InAppBrowser.openAuth(url, returnUrl, OPTIONS);
    return result.type === 'success' ? result.url : null;
  },
};
