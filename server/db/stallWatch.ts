import { Socket } from 'node:net';
import pg from 'pg';

const BEAT_MS = 1_000;
// Counted in beats, not time, so that a pause of this process isn't a stall.
const MOST_SILENT_BEATS = 3;

export interface StallWatch {
  /** For pg's `stream` option. */
  openSocket(): Socket;
  stop(): Promise<void>;
}

const cut = (socket: Socket): void => {
  const error = new Error('The database has stopped answering');
  socket.destroy(Object.assign(error, { code: 'ECONNABORTED' }));
};

/**
 * Turns a database that has fallen silent into one that refuses, which every
 * caller handles. Unlike a query timeout, it lets a slow statement finish.
 */
export const watchForStalls = (url: string): StallWatch => {
  const sockets = new Set<Socket>();
  let isStalled = false;
  let beatsSinceAsking = 0;

  const track = (): Socket => {
    const socket = new Socket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  };

  const probe = new pg.Pool({ connectionString: url, max: 1, stream: track });
  probe.on('error', () => {});

  const ask = async (): Promise<void> => {
    const hasAnswered = await probe.query('select').then(
      () => true,
      error => error instanceof pg.DatabaseError,
    );
    isStalled &&= !hasAnswered;
    beatsSinceAsking = 0;
  };

  const timer = setInterval(() => {
    if (beatsSinceAsking++ === 0) {
      ask();
    } else if (beatsSinceAsking > MOST_SILENT_BEATS) {
      isStalled = true;
      sockets.forEach(cut);
    }
  }, BEAT_MS).unref();

  return {
    openSocket: () => {
      const socket = track();
      if (isStalled) {
        process.nextTick(cut, socket);
      }
      return socket;
    },
    stop: () => {
      clearInterval(timer);
      return probe.end();
    },
  };
};
