import type { Message, OutgoingMessage } from '@knotyard/contract/api/inbox';
import { NOW, statement } from '../statement';
import { eitherBlocks, type Pair } from './blocks';
import { isoInstant, jsonObject } from './json';

/** A conversation, and the user who is acting on it. */
export interface ConversationRef {
  conversationId: string;
  userId: string;
}

export const UNREAD = 'recipient_id = $userId and read_at is null';

export const messageJson = jsonObject<Message>({
  id: 'message.id::text',
  conversationId: 'message.conversation_id::text',
  senderId: 'message.sender_id::text',
  clientId: 'message.client_id',
  body: 'message.body',
  sentAt: isoInstant('message.sent_at'),
  readAt: isoInstant('message.read_at'),
});

/** No row unless both accounts are active. Holds off their deletion. */
export const correspondents = statement<
  Pair,
  { senderName: string; blocked: boolean }
>(`
  select sender.display_name as "senderName",
    ${eitherBlocks('sender.id', 'recipient.id')} as blocked
  from users sender, users recipient
  where sender.id = $userId and sender.suspended_at is null
    and recipient.id = $otherId and recipient.suspended_at is null
  for key share`);

export const storeMessage = statement<
  ConversationRef & Pair & OutgoingMessage,
  { message: Message; isNew: boolean }
>(`
  with added as (
    insert into messages
      (conversation_id, sender_id, recipient_id, client_id, body, sent_at)
    values ($conversationId, $userId, $otherId, $clientId, $body, ${NOW})
    on conflict do nothing
    returning *
  ), raised as (
    update inbox_entries set last_message_at = added.sent_at
    from added where inbox_entries.conversation_id = added.conversation_id
  )
  select ${messageJson} as message, is_new as "isNew"
  from (
    select *, true as is_new from added
    union all
    select *, false from messages
    where (client_id, conversation_id, sender_id) = ($clientId, $conversationId, $userId)
  ) message`);

export const markMessagesRead = statement<
  ConversationRef & { throughId: string }
>(`
  update messages set read_at = ${NOW}
  where ${UNREAD} and conversation_id = $conversationId and id <= $throughId`);
