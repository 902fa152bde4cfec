import { randomUUID } from 'node:crypto';
import { startConversation } from '../../services/inbox/sending';

/** Starts a conversation as the website does, and gives its first message. */
export const converse = (server, from, to, body = 'Hello', product?) =>
  startConversation(server.context, from.id, {
    to: to.id,
    productId: product?.id,
    clientId: randomUUID(),
    body,
  });

export const reply = (member, id, body = 'Hello again') =>
  member.api.sendMessage({ id, clientId: randomUUID(), body });

/** What a member can read of a conversation, oldest first. */
export const bodiesSeenBy = async (member, id) =>
  (await member.api.listMessages({ id })).items
    .map(({ body }) => body)
    .reverse();
