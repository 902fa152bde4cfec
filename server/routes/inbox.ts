import type { inboxEndpoints } from '@knotyard/contract/api/inbox';
import {
  markConversationRead,
  readInbox,
  readMessages,
} from '../services/inbox/reading';
import { sendMessage } from '../services/inbox/sending';
import type { Routes } from './route';

export const inboxRoutes: Routes<typeof inboxEndpoints> = {
  listConversations: ({ context, caller, input }) =>
    readInbox(context, caller.userId, input.cursor),
  listMessages: ({ context, caller: { userId }, input: { id, cursor } }) =>
    readMessages(context, { conversationId: id, userId }, cursor),
  sendMessage: ({ context, caller: { userId }, input: { id, ...message } }) =>
    sendMessage(context, { conversationId: id, userId }, message),
  markConversationRead: ({ context, caller: { userId }, input }) =>
    markConversationRead(
      context,
      { conversationId: input.id, userId },
      input.throughId,
    ),
};
