import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { LIVE_PATH, type LiveFrame } from '@knotyard/contract/api/live';
import { API_ROOT } from '@knotyard/contract/endpoint';
import { parseSaved } from '../utils/parseSaved';
import type { LiveConnection, LiveEvents } from './liveEvents';
import { openWatchedSocket } from './watchedSocket';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

// Like an answer over HTTP, `data` is taken as it is: it may be of a newer kind.
const anyFrame = z.object({ event: z.string(), data: z.looseObject({}) });

// Random, so that the phones of a restarted server don't all return at once.
const waitAfter = (failures: number): number =>
  Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) *
  (0.5 + Math.random() / 2);

const stayConnected = (
  url: string,
  { getTicket, onReconnect }: LiveConnection,
  onText: (text: string) => void,
): (() => void) => {
  /** Ends the socket, or the wait for the next. Undefined while paused. */
  let cancel: (() => void) | undefined;
  let failures = 0;
  let hasHadGap = false;

  const dial = (): void => {
    const address = getTicket().then(ticket =>
      ticket ? `${url}?token=${ticket}` : url,
    );
    cancel = openWatchedSocket(address, {
      onOpen: () => hasHadGap && onReconnect(),
      onText: text => {
        failures = 0;
        onText(text);
      },
      onLost: () => {
        hasHadGap = true;
        const timer = setTimeout(dial, waitAfter(failures++));
        cancel = () => clearTimeout(timer);
      },
    });
  };

  const followPhone = (): void => {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) {
      cancel?.();
      cancel = undefined;
      failures = 0;
      hasHadGap = true;
    } else if (!cancel) {
      dial();
    }
  };

  const stopFollowingFocus = focusManager.subscribe(followPhone);
  const stopFollowingNetwork = onlineManager.subscribe(followPhone);
  followPhone();

  return () => {
    stopFollowingFocus();
    stopFollowingNetwork();
    cancel?.();
  };
};

/** The server's socket, held while the app is online and in the foreground. */
export const createLiveSocket = (serverUrl: string): LiveEvents => {
  const url = serverUrl.replace(/^http/, 'ws') + API_ROOT + LIVE_PATH;
  const handlers = new Set<(frame: LiveFrame) => void>();

  const handleText = (text: string): void => {
    const frame = parseSaved(anyFrame, text);
    if (frame) {
      handlers.forEach(handler => handler(frame as LiveFrame));
    }
  };

  return {
    connect: connection => stayConnected(url, connection, handleText),
    subscribe: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
};
