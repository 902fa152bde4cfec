import type { LiveFrame } from '@knotyard/contract/api/live';
import { LRUCache } from 'lru-cache';
import type { Caller } from '../services/accounts/sessions';
import { type Client, encodeFrame } from './client';

const EVERYONE = 'everyone';
const userRoom = (userId: string): string => `user ${userId}`;
const sessionRoom = (sessionId: string): string => `session ${sessionId}`;

/** The clients of this process. */
interface Audience {
  /** Gives the function by which the client leaves. */
  join(client: Client, caller?: Caller): () => void;
  everyone(): Client[];
  send(frames: LiveFrame[], userId?: string): void;
  endSession(sessionId: string): void;
}

export const createAudience = (): Audience => {
  const rooms = new Map<string, Set<Client>>();
  // A session can end between its ticket being spent and its client joining.
  const endedSessions = new LRUCache<string, true>({ max: 1_000 });
  const clientsIn = (room: string): Client[] => [...(rooms.get(room) ?? [])];

  const leave = (client: Client, room: string): void => {
    const clients = rooms.get(room);
    if (clients?.delete(client) && clients.size === 0) {
      rooms.delete(room);
    }
  };

  return {
    join: (client, caller) => {
      const joined = caller
        ? [EVERYONE, userRoom(caller.userId), sessionRoom(caller.sessionId)]
        : [EVERYONE];
      for (const room of joined) {
        rooms.set(room, (rooms.get(room) ?? new Set<Client>()).add(client));
      }
      if (caller && endedSessions.has(caller.sessionId)) {
        client.close('signed_out');
      }
      return () => joined.forEach(room => leave(client, room));
    },
    everyone: () => clientsIn(EVERYONE),
    send: (frames, userId) => {
      const encodedFrames = frames.map(encodeFrame);
      const room = userId ? userRoom(userId) : EVERYONE;
      clientsIn(room).forEach(client => client.send(encodedFrames));
    },
    endSession: sessionId => {
      endedSessions.set(sessionId, true);
      for (const client of clientsIn(sessionRoom(sessionId))) {
        client.close('signed_out');
      }
    },
  };
};
