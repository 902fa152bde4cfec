import {
  type Message,
  type OutgoingMessage,
  outgoingMessage,
} from '@knotyard/contract/api/inbox';
import { id } from '@knotyard/contract/fields';
import type { z } from 'zod';
import { lockPair, type Pair } from '../../db/queries/blocks';
import {
  conversationOnTopic,
  insertConversation,
  otherPartyIn,
} from '../../db/queries/conversations';
import {
  type ConversationRef,
  correspondents,
  storeMessage,
} from '../../db/queries/messages';
import type { Context } from '../context';
import { notify } from '../notifications/notify';
import { found, parseInput, Refusal, refuseField } from '../refusal';
import { conversationPath } from './reading';

/** Refuses unless the two may talk, and keeps that so until the commit. */
const requireContact = async (
  { db }: Context,
  pair: Pair,
): Promise<{ senderName: string }> => {
  await db.query(lockPair, pair);
  const [contact] = await db.query(correspondents, pair);
  if (!contact || contact.blocked) {
    throw new Refusal(
      contact ? 'blocked' : 'forbidden',
      'You can’t send messages to this person.',
    );
  }
  return contact;
};

const deliver = async (
  context: Context,
  letter: ConversationRef & Pair & OutgoingMessage,
  senderName: string,
): Promise<Message> => {
  const [row] = await context.db.query(storeMessage, letter);
  const { message, isNew } = found(row, 'message');
  if (message.body !== letter.body) {
    throw refuseField(
      'clientId',
      'A different message was already sent with this id.',
      'conflict',
    );
  }
  if (isNew) {
    context.live.publish('message.new', message, letter.userId);
    context.live.publish('message.new', message, letter.otherId);
    await notify(context, {
      userId: letter.otherId,
      actorId: letter.userId,
      kind: 'message',
      title: `${senderName} sent you a message`,
      detail: message.body,
      targetRef: conversationPath(letter.conversationId),
    });
  }
  return message;
};

export const sendMessage = async (
  context: Context,
  conversation: ConversationRef,
  input: OutgoingMessage,
): Promise<Message> => {
  const { db, rateLimiter } = context;
  const outgoing = parseInput(outgoingMessage, input);
  await rateLimiter.consume('messages', conversation.userId);
  const [entry] = await db.query(otherPartyIn, conversation);
  const { otherId } = found(entry, 'conversation');
  const letter = { ...conversation, ...outgoing, otherId };

  return db.transaction(async () => {
    const { senderName } = await requireContact(context, letter);
    return deliver(context, letter, senderName);
  });
};

const firstMessage = outgoingMessage.extend({
  to: id,
  productId: id.optional(),
});

/** Writes in the two people's conversation about the product, made if need be. */
export const startConversation = async (
  context: Context,
  userId: string,
  input: z.input<typeof firstMessage>,
): Promise<Message> => {
  const { db, rateLimiter } = context;
  const { to, productId, ...outgoing } = parseInput(firstMessage, input);
  if (to === userId) {
    throw refuseField('to', 'You can’t write to yourself.');
  }
  found(await db.models.User.findByPk(to), 'person');
  if (productId) {
    const where = { id: productId, hiddenBy: null };
    found(await db.models.Product.findOne({ where }), 'product');
  }

  const pair = { userId, otherId: to };
  const topic = [...[userId, to].sort(), productId].join();
  const [existing] = await db.query(conversationOnTopic, { topic });
  await rateLimiter.consume(existing ? 'messages' : 'newConversations', userId);

  return db.transaction(async () => {
    const { senderName } = await requireContact(context, pair);
    const [row] = await db.query(insertConversation, {
      ...pair,
      topic,
      productId,
    });
    const conversationId = found(row, 'conversation').id;
    return deliver(
      context,
      { ...pair, ...outgoing, conversationId },
      senderName,
    );
  });
};
