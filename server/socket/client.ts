import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { SOCKET_LIMITS } from './limits';

/** Encodes a frame once, however many clients it is sent to. */
export const encodeFrame = (frame: object): Buffer =>
  Buffer.from(JSON.stringify(frame));

const HEARTBEAT = encodeFrame({ event: 'heartbeat', data: {} });
const CLOSE_TIMEOUT_MS = 1_000;

const CLOSE_CODES = {
  shutting_down: 1001,
  too_many_frames: 1008,
  events_missed: 1012,
  signed_out: 4401,
};
export type CloseReason = keyof typeof CLOSE_CODES;

/** One open socket, held to the limits. Nothing that it sends is read. */
export interface Client {
  send(frames: Buffer[]): void;
  /** Sends a heartbeat, or drops a client that left the last unanswered. */
  beat(): void;
  close(reason: CloseReason): void;
}

export const createClient = (socket: WebSocket, connection: Duplex): Client => {
  let framesSinceBeat = 0;
  let owesAnswer = false;

  const send: Client['send'] = frames => {
    if (socket.bufferedAmount > SOCKET_LIMITS.unreadBytes) {
      return socket.terminate();
    }
    // One write to the network, however many frames.
    connection.cork();
    frames.forEach(frame => socket.send(frame, { binary: false }));
    connection.uncork();
  };

  const close: Client['close'] = reason => {
    if (socket.readyState !== socket.OPEN) {
      return socket.terminate();
    }
    socket.close(CLOSE_CODES[reason], reason);
    const timer = setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timer));
  };

  const handleFrame = (): void => {
    owesAnswer = false;
    if (++framesSinceBeat > SOCKET_LIMITS.framesPerHeartbeat) {
      close('too_many_frames');
    }
  };
  socket.on('message', handleFrame);
  socket.on('ping', handleFrame);
  socket.on('pong', handleFrame);
  // A malformed or oversized frame: ws has already closed with the right code.
  socket.on('error', () => {});

  return {
    send,
    close,
    beat: () => {
      if (owesAnswer) {
        return socket.terminate();
      }
      owesAnswer = true;
      framesSinceBeat = 0;
      socket.ping();
      // Neither React Native nor a browser shows pings to the app.
      send([HEARTBEAT]);
    },
  };
};
