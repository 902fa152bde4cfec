import { accountAnswers } from './fixtures/accounts';
import { alertAnswers } from './fixtures/alerts';
import { communityAnswers } from './fixtures/community';
import { discoverAnswers } from './fixtures/discover';
import { inboxAnswers } from './fixtures/inbox';
import { stackAnswers } from './fixtures/stacks';
import { createLiveEmitter } from './liveEmitter';
import { type Answers, createMemoryApi } from './memoryApi';

export const SERVER_URL = 'https://knotyard.example';

const createStorage = () => {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
};

const createVault = () => {
  const { items, getItem, setItem, removeItem } = createStorage();
  return {
    items,
    read: getItem,
    write: (slot, secret) => setItem(slot, secret).then(() => true),
    clear: removeItem,
  };
};

const createNetwork = () => {
  const watchers = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    watch: watcher => {
      watchers.add(watcher);
      watcher(isOnline);
      return () => watchers.delete(watcher);
    },
    setOnline: next => {
      isOnline = next;
      watchers.forEach(watcher => watcher(next));
    },
  };
};

const createBrowser = () => {
  const browser = {
    opened: [] as string[],
    close: () => {},
    open: url =>
      new Promise<void>(resolve => {
        browser.opened.push(url);
        browser.close = resolve;
      }),
    openAuth: jest.fn().mockResolvedValue(null),
  };
  return browser;
};

/** The app's `Services`, in memory. What they hold outlives a restart. */
export const createPhone = (answers: Answers = {}) => ({
  serverUrl: SERVER_URL,
  api: createMemoryApi({
    ...accountAnswers,
    ...alertAnswers,
    ...communityAnswers,
    ...discoverAnswers,
    ...inboxAnswers,
    ...stackAnswers,
    ...answers,
  }),
  liveEvents: createLiveEmitter(),
  storage: createStorage(),
  vault: createVault(),
  network: createNetwork(),
  browser: createBrowser(),
  share: jest.fn().mockResolvedValue(undefined),
});
