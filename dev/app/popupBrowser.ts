import type { Browser } from '@knotyard/app/src/services/services';

const POLL_MS = 100;

// The dev server turns a redirect to the app's scheme into one to this origin.
const appLinkIn = (popup: Window): string | null => {
  try {
    return new URLSearchParams(popup.location.search).get('link');
  } catch {
    // Still at another origin.
    return null;
  }
};

/** Resolves when the window closes, to the link into the app if it met one. */
const visit = (url: string): Promise<string | null> =>
  new Promise((resolve, reject) => {
    const popup = window.open(url, '_blank', 'popup,width=390,height=780');
    if (!popup) {
      reject(new Error('Allow pop-ups: they stand in for the in-app browser.'));
      return;
    }
    // A window of another origin fires no events.
    const poll = setInterval(() => {
      const link = appLinkIn(popup);
      if (link || popup.closed) {
        clearInterval(poll);
        popup.close();
        resolve(link);
      }
    }, POLL_MS);
  });

export const popupBrowser: Browser = {
  open: async url => {
    await visit(url);
  },
  openAuth: visit,
};
