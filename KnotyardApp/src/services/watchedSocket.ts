import { HEARTBEAT_MS } from '@knotyard/contract/api/live';

const OPEN_WITHIN_MS = 15_000;
const SILENCE_MS = HEARTBEAT_MS * 2.2;

interface SocketWatcher {
  onOpen(): void;
  onText(text: string): void;
  /** Called once at most, and never after hanging up. */
  onLost(): void;
}

/**
 * One try at a socket; returns the function that hangs up. A phone can report a
 * dead connection minutes late, so silence counts as losing it.
 */
export const openWatchedSocket = (
  url: Promise<string>,
  { onOpen, onText, onLost }: SocketWatcher,
): (() => void) => {
  let socket: WebSocket | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;
  let isOver = false;

  const hangUp = (): void => {
    isOver = true;
    clearTimeout(deadline);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  };

  const lose = (): void => {
    if (!isOver) {
      hangUp();
      onLost();
    }
  };

  const expectWithin = (ms: number): void => {
    clearTimeout(deadline);
    deadline = setTimeout(lose, ms);
  };

  const open = (address: string): void => {
    if (isOver) {
      return;
    }
    socket = new WebSocket(address);
    socket.onclose = lose;
    socket.onopen = () => {
      expectWithin(SILENCE_MS);
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      expectWithin(SILENCE_MS);
      onText(data);
    };
  };

  expectWithin(OPEN_WITHIN_MS);
  url.then(open).catch(lose);
  return hangUp;
};
