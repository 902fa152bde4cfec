import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { noInput } from '../fields';
import { shipEvent } from './feeds';
import { message } from './inbox';
import { notification } from './notifications';
import { voteTally, voteTarget } from './votes';

export const LIVE_PATH = '/live';

/** How often the server sends a `heartbeat` frame. */
export const HEARTBEAT_MS = 25_000;

export const liveEvents = {
  'message.new': message,
  'notification.new': notification,
  'ship.new': shipEvent,
  'vote.count': voteTarget.extend(voteTally.shape),
};

export type LiveEventName = keyof typeof liveEvents;
export type LiveData<Name extends LiveEventName> = z.infer<
  (typeof liveEvents)[Name]
>;

export type LiveFrame = {
  [Name in LiveEventName]: { event: Name; data: LiveData<Name> };
}[LiveEventName];

export const liveEndpoints = {
  createLiveTicket: {
    method: 'POST',
    path: '/live/tickets',
    access: 'private',
    summary: 'A one-use ticket for `/live?token=`, good for 60 seconds',
    input: noInput,
    answer: z.object({ ticket: z.string() }),
  },
} as const satisfies EndpointGroup;
