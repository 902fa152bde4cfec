import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { HEARTBEAT_MS } from '@knotyard/contract/api/live';
import { WebSocketServer } from 'ws';
import type { Context } from '../services/context';
import { toRefusal } from '../services/errors';
import { listenToLiveBus } from '../services/live/listen';
import { createAdmission, turnAway } from './admission';
import { createAudience } from './audience';
import { type CloseReason, createClient } from './client';
import { SOCKET_LIMITS } from './limits';
import { throttleVoteCounts } from './voteCounts';

/** Serves the live socket, until the function that it gives is called. */
export const serveSockets = async (
  httpServer: Server,
  context: Context,
): Promise<() => Promise<void>> => {
  const admit = createAdmission(context);
  const audience = createAudience();
  const sendCount = throttleVoteCounts(audience.send);
  const upgrader = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: SOCKET_LIMITS.frameBytes,
  });

  const closeAll = (reason: CloseReason): void =>
    audience.everyone().forEach(client => client.close(reason));

  const stopListening = await listenToLiveBus(context, {
    onDelivery: ({ frame, userId }) =>
      frame.event === 'vote.count'
        ? sendCount(frame)
        : audience.send([frame], userId),
    onSessionEnded: audience.endSession,
    // Coming back makes each client refetch, and prove that it is signed in.
    onResume: () => closeAll('events_missed'),
  });

  const upgrade = async (
    request: IncomingMessage,
    connection: Duplex,
    head: Buffer,
  ): Promise<void> => {
    const caller = await admit(request);
    upgrader.handleUpgrade(request, connection, head, socket => {
      const leave = audience.join(createClient(socket, connection), caller);
      socket.once('close', leave);
    });
  };

  httpServer.on('upgrade', (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    upgrade(request, connection, head).catch(err => {
      const refusal = toRefusal(err);
      if (refusal.code === 'internal') {
        context.logger.error({ err }, 'A socket failed to open');
      }
      turnAway(connection, refusal);
    });
  });

  const heartbeat = setInterval(
    () => audience.everyone().forEach(client => client.beat()),
    HEARTBEAT_MS,
  );

  return () => {
    clearInterval(heartbeat);
    upgrader.close();
    closeAll('shutting_down');
    return stopListening();
  };
};
