import type { Api } from './api';
import type { LiveEvents } from './liveEvents';
import type { PushGateway } from './pushGateway';

/** `retired` holds tokens that the server has yet to hear were signed out. */
export type VaultSlot = 'session' | 'retired';

/** Keeps secrets. It never rejects: what it can't read is null. */
export interface TokenVault {
  read(slot: VaultSlot): Promise<string | null>;
  /** Resolves to whether the secret was kept. */
  write(slot: VaultSlot, secret: string): Promise<boolean>;
  clear(slot: VaultSlot): Promise<void>;
}

export interface Browser {
  /** Resolves when the person closes the page. */
  open(url: string): Promise<void>;
  /** Resolves to the address under `returnUrl` it ended at; null if cancelled. */
  openAuth(url: string, returnUrl: string): Promise<string | null>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** Reports the present state, then each change, until stopped. */
  watch(onChange: (isOnline: boolean) => void): () => void;
}

/** All that the app needs from outside. An entry point hands it to `App`. */
export interface Services {
  /** The origin of the API and the website. */
  serverUrl: string;
  api: Api;
  vault: TokenVault;
  browser: Browser;
  storage: KeyValueStorage;
  network: Network;
  liveEvents: LiveEvents;
  push?: PushGateway;
  share(link: { title: string; url: string }): Promise<void>;
}
