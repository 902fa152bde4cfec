import type { KeyValueStorage } from './services';

/** A full or broken disk costs the saved copy, and the app carries on. */
export const forgiving = (storage: KeyValueStorage): KeyValueStorage => ({
  getItem: key => storage.getItem(key).catch(() => null),
  setItem: (key, value) => storage.setItem(key, value).catch(() => undefined),
  removeItem: key => storage.removeItem(key).catch(() => undefined),
});
