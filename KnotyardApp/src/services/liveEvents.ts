import type { LiveData, LiveEventName } from '@knotyard/contract/api/live';

export type LiveEvent = {
  [Name in LiveEventName]: { event: Name; data: LiveData<Name> };
}[LiveEventName];

export interface LiveListener {
  /** Null when signed out, which leaves just the public events. */
  getTicket(): Promise<string | null>;
  onEvent(event: LiveEvent): void;
  /** Events may have been missed. */
  onReconnect(): void;
}

export interface LiveEvents {
  /** Stays connected until the function that it returns is called. */
  connect(listener: LiveListener): () => void;
}
