import type { AnswerOf } from '@knotyard/contract/endpoints';
import {
  conversationPages,
  messagePages,
  otherPartyIn,
} from '../../db/queries/conversations';
import {
  type ConversationRef,
  markMessagesRead,
} from '../../db/queries/messages';
import { type JsonText, parseJson } from '../../db/statement';
import type { Context } from '../context';
import { markTargetRead } from '../notifications/centre';
import { readPage } from '../paging';
import { found, notFound } from '../refusal';

export const conversationPath = (id: string): string => `/conversations/${id}`;

export const readInbox = (
  context: Context,
  userId: string,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listConversations'>>> =>
  readPage(context, conversationPages, { userId, cursor });

export const readMessages = async (
  context: Context,
  conversation: ConversationRef,
  cursor?: string,
): Promise<JsonText<AnswerOf<'listMessages'>>> => {
  const page = await readPage(context, messagePages, {
    ...conversation,
    cursor,
  });
  found(parseJson(page).conversation, 'conversation');
  return page;
};

export const markConversationRead = (
  context: Context,
  conversation: ConversationRef,
  throughId: string,
): Promise<void> => {
  const { db } = context;
  const { userId, conversationId } = conversation;
  return db.transaction(async () => {
    const [entry] = await db.query(otherPartyIn, conversation);
    if (!entry || entry.blocked) {
      throw notFound('conversation');
    }
    await db.query(markMessagesRead, { ...conversation, throughId });
    await markTargetRead(context, userId, conversationPath(conversationId));
  });
};
