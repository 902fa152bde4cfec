import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Rejects with `{ status, headers }` when the server turns the socket away. */
export const connect = async (server, path = '/live', options = {}) => {
  const socket = new WebSocket(server.url + path, options);
  const frames = [];
  socket.on('message', text => frames.push(JSON.parse(String(text))));
  const closed = new Promise(resolve => socket.once('close', resolve));
  await new Promise((resolve, reject) => {
    socket.once('open', resolve).on('error', reject);
    socket.once('unexpected-response', (_, { statusCode, headers }) => {
      reject({ status: statusCode, headers });
      socket.terminate();
    });
  });

  /** Takes the data of the first frame of an event out of `frames`. */
  const next = async name => {
    const index = frames.findIndex(({ event }) => event === name);
    if (index >= 0) {
      return frames.splice(index, 1)[0].data;
    }
    await once(socket, 'message');
    return next(name);
  };
  return { socket, frames, next, closed };
};

export const openSocket = async (server, member?) => {
  const answer = await member?.api.createLiveTicket();
  return connect(server, answer ? `/live?token=${answer.ticket}` : '/live');
};

/** Events keep their order, so once this one is in, all before it are. */
export const settle = async (server, ...sockets) => {
  server.context.live.publish('settled', {});
  await Promise.all(sockets.map(({ next }) => next('settled')));
};
