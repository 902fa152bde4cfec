import type { Conversation } from '@knotyard/contract/api/inbox';
import { MAX_UNREAD_COUNT } from '@knotyard/contract/api/notifications';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { NOW, statement } from '../statement';
import { eitherBlocks, type Pair } from './blocks';
import { isoInstant, jsonObject } from './json';
import { type ConversationRef, messageJson, UNREAD } from './messages';
import { pageQuery } from './page';
import { personFields, roleOf } from './presenters';

const ENTRIES = `inbox_entries entry
  join conversations conversation on conversation.id = entry.conversation_id
  left join users other on other.id = entry.other_id
  left join products product
    on product.id = conversation.product_id and product.hidden_by is null`;

const IN_INBOX = `entry.user_id = $userId
  and not ${eitherBlocks('$userId', 'entry.other_id')}`;

const LAST_MESSAGE = `(
  select ${messageJson} from messages message
  where message.conversation_id = entry.conversation_id
  order by message.id desc limit 1)`;

const conversationJson = jsonObject<Conversation>({
  id: 'entry.conversation_id::text',
  participantIds: 'array[entry.user_id, entry.other_id]::text[]',
  productId: 'product.id::text',
  productName: 'product.name',
  lastMessageAt: isoInstant('entry.last_message_at'),
  state: `coalesce((
    select 'reported' from reports
    where target_type = 'conversation' and target_id = entry.conversation_id
      and reporter_id = entry.user_id and status = 'open'), 'open')`,
  otherParty: `case when other.id is not null then ${jsonObject({
    ...personFields('other'),
    role: roleOf('other'),
  })} end`,
  canReply: 'other.id is not null and other.suspended_at is null',
  lastMessage: LAST_MESSAGE,
  unreadCount: `(select count(*) from messages
    where ${UNREAD} and conversation_id = entry.conversation_id)`,
});

export const conversationPages = pageQuery<
  { userId: string },
  AnswerOf<'listConversations'>
>({
  item: conversationJson,
  from: ENTRIES,
  where: IN_INBOX,
  key: {
    'entry.last_message_at': 'timestamptz',
    'entry.conversation_id': 'bigint',
  },
  direction: 'desc',
  beside: {
    unreadConversations: `(select count(*) from (
      select distinct conversation_id from messages
      where ${UNREAD} and not ${eitherBlocks('$userId', 'sender_id')}
      order by conversation_id limit ${MAX_UNREAD_COUNT}) unread)`,
  },
});

const THIS_ENTRY = `${IN_INBOX} and entry.conversation_id = $conversationId`;

/** Empty, with a null `conversation`, unless it is in the user's inbox. */
export const messagePages = pageQuery<
  ConversationRef,
  AnswerOf<'listMessages'>
>({
  item: messageJson,
  from: 'messages message',
  where: `message.conversation_id = $conversationId
    and exists (select from inbox_entries entry where ${THIS_ENTRY})`,
  key: { 'message.id': 'bigint' },
  direction: 'desc',
  beside: {
    conversation: `(select ${conversationJson} from ${ENTRIES} where ${THIS_ENTRY})`,
  },
});

export const otherPartyIn = statement<
  ConversationRef,
  { otherId: string; blocked: boolean }
>(`
  select other_id as "otherId", ${eitherBlocks('user_id', 'other_id')} as blocked
  from inbox_entries
  where conversation_id = $conversationId and user_id = $userId`);

export const conversationOnTopic = statement<{ topic: string }, { id: string }>(
  'select id from conversations where topic = $topic',
);

export const insertConversation = statement<
  Pair & { topic: string; productId?: string },
  { id: string }
>(`
  with conversation as (
    insert into conversations (topic, product_id) values ($topic, $productId)
    on conflict (topic) do update set product_id = excluded.product_id
    returning id
  ), entries as (
    insert into inbox_entries (conversation_id, user_id, other_id, last_message_at)
    select id, side.*, ${NOW} from conversation, (
      values ($userId::bigint, $otherId::bigint), ($otherId, $userId)
    ) side
    on conflict do nothing
  )
  select id from conversation`);
