import type { LiveFrame } from '@knotyard/contract/api/live';

export interface LiveConnection {
  /** Null when signed out, which leaves just the public events. */
  getTicket(): Promise<string | null>;
  /** Events may have been missed. */
  onReconnect(): void;
}

/** Each method returns the function that undoes it. */
export interface LiveEvents {
  connect(connection: LiveConnection): () => void;
  /** A newer server may send events that this app doesn't know. */
  subscribe(handler: (frame: LiveFrame) => void): () => void;
}
