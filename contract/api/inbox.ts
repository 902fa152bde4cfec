import { z } from 'zod';
import type { EndpointGroup } from '../endpoint';
import { byId, count, id, instant, paged, pageOf, prose } from '../fields';
import { MAX_LENGTH } from '../limits';
import { MAX_UNREAD_COUNT } from './notifications';
import { person, role } from './people';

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

export const outgoingMessage = z.object({
  clientId: z.uuid().describe('Made by the sender, so a retry is stored once'),
  body: prose(MAX_LENGTH.message),
});
export type OutgoingMessage = z.infer<typeof outgoingMessage>;

export const conversation = z
  .object({
    id,
    participantIds: z.tuple([id, id]).describe('The caller, then the other'),
    productId: id.nullable(),
    productName: z.string().nullable(),
    lastMessageAt: instant,
    state: z
      .enum(['open', 'reported', 'blocked'])
      .describe(
        '`reported` while the caller’s own report is open. A blocked one is shown to neither person',
      ),
    otherParty: person
      .extend({ role })
      .nullable()
      .describe('Null once their account is deleted'),
    canReply: z.boolean(),
    lastMessage: message,
    unreadCount: count,
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversation>;

export const inboxEndpoints = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    access: 'private',
    summary: 'The caller’s conversations, latest message first',
    input: paged,
    answer: pageOf(conversation).extend({
      unreadConversations: count.max(MAX_UNREAD_COUNT),
    }),
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/{id}/messages',
    access: 'private',
    summary: 'A conversation and its messages, newest first',
    input: paged.extend(byId.shape),
    answer: pageOf(message).extend({ conversation }),
  },
  sendMessage: {
    method: 'POST',
    path: '/conversations/{id}/messages',
    access: 'private',
    summary: 'Reply in a conversation; safe to repeat',
    input: byId.extend(outgoingMessage.shape),
    answer: message,
  },
  markConversationRead: {
    method: 'POST',
    path: '/conversations/{id}/read',
    access: 'private',
    summary: 'Mark messages read, and the conversation’s notifications',
    input: byId.extend({
      throughId: id.describe('The newest message that the caller has seen'),
    }),
    answer: z.void(),
  },
} as const satisfies EndpointGroup;
