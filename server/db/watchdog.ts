import { Socket } from 'node:net';
import pg from 'pg';

const PROBE_INTERVAL_MS = 1_000;
// Timer ticks, not elapsed time, so that a blocked event loop is not a timeout.
const PROBE_TIMEOUT_TICKS = 3;

interface Watchdog {
  /** Pass as pg's `stream` option. */
  createSocket(): Socket;
  stop(): Promise<void>;
}

const abortSocket = (socket: Socket): void => {
  const error = new Error('Database health probe timed out');
  socket.destroy(Object.assign(error, { code: 'ECONNABORTED' }));
};

/**
 * A circuit breaker for network partitions, in which a query would wait for the
 * TCP timeout. When a probe times out, it aborts every connection, and new ones
 * until a probe succeeds. Unlike a query timeout, it lets slow queries finish.
 */
export const startWatchdog = (url: string): Watchdog => {
  const sockets = new Set<Socket>();
  let isCircuitOpen = false;
  let isProbePending = false;
  let pendingTicks = 0;

  const createTrackedSocket = (): Socket => {
    const socket = new Socket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  };

  const probePool = new pg.Pool({
    connectionString: url,
    max: 1,
    stream: createTrackedSocket,
  });
  // The next probe reconnects.
  probePool.on('error', () => {});

  const sendProbe = async (): Promise<void> => {
    isProbePending = true;
    pendingTicks = 0;
    const isReachable = await probePool.query('select').then(
      () => true,
      error => error instanceof pg.DatabaseError,
    );
    if (isReachable) {
      isCircuitOpen = false;
    }
    isProbePending = false;
  };

  const timer = setInterval(() => {
    if (!isProbePending) {
      sendProbe();
    } else if (++pendingTicks >= PROBE_TIMEOUT_TICKS) {
      isCircuitOpen = true;
      sockets.forEach(abortSocket);
    }
  }, PROBE_INTERVAL_MS).unref();

  return {
    createSocket: () => {
      const socket = createTrackedSocket();
      if (isCircuitOpen) {
        // After pg has attached its error listener.
        process.nextTick(abortSocket, socket);
      }
      return socket;
    },
    stop: () => {
      clearInterval(timer);
      return probePool.end();
    },
  };
};
