import { createHttpApi } from '@knotyard/app/src/services/httpApi';
import { createLiveSocket } from '@knotyard/app/src/services/liveSocket';
import type {
  KeyValueStorage,
  Network,
  Services,
  TokenVault,
} from '@knotyard/app/src/services/services';
import { popupBrowser } from './popupBrowser';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const vault: TokenVault = {
  read: slot => storage.getItem(`vault.${slot}`),
  write: (slot, secret) =>
    storage.setItem(`vault.${slot}`, secret).then(() => true),
  clear: slot => storage.removeItem(`vault.${slot}`),
};

const network: Network = {
  watch: onChange => {
    const watching = new AbortController();
    const report = (): void => onChange(navigator.onLine);
    window.addEventListener('online', report, { signal: watching.signal });
    window.addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

export const createBrowserServices = (serverUrl: string): Services => ({
  serverUrl,
  api: createHttpApi(serverUrl),
  liveEvents: createLiveSocket(serverUrl),
  vault,
  storage,
  network,
  browser: popupBrowser,
  // With no share sheet, show the page that would be shared.
  share: ({ url }) => popupBrowser.open(url),
});
