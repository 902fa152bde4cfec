import type { Browser } from '@knotyard/app/src/services/services';

const POLL_MS = 100;

const open = (url: string): Promise<void> =>
  new Promise((resolve, reject) => {
    const popup = window.open(url, '_blank', 'popup,width=390,height=780');
    if (!popup) {
      reject(new Error('Allow pop-ups: they stand in for the in-app browser.'));
      return;
    }
    // A window of another origin fires no event when it closes.
    const poll = setInterval(() => {
      if (popup.closed) {
        clearInterval(poll);
        resolve();
      }
    }, POLL_MS);
  });

export const popupBrowser: Browser = {
  open,
  openAuth: url => open(url).then(() => null),
};
