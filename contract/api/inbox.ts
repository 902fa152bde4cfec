import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { id, instant } from '../fields';

export const message = z
  .object({
    id,
    conversationId: id,
    senderId: id,
    clientId: z.uuid(),
    body: z.string(),
    sentAt: instant,
    readAt: instant.nullable(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof message>;

export const inboxEndpoints = {} as const satisfies EndpointGroup;
