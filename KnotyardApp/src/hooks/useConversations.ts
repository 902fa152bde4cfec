import { useEffect, useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import type { Conversation, Message } from '@knotyard/contract/api/inbox';
import { messageSeen } from '../store/slices/draftsSlice';
import { useCache } from './useCache';
import { useIsOffline } from './useIsOffline';
import { type PagedRead, usePagedRead } from './usePagedRead';
import { useViewerId } from './useSession';
import { useStoreDispatch } from './useStore';
import { useWrite } from './useWrite';

export const useConversations = (): PagedRead<'listConversations'> =>
  usePagedRead('listConversations', {});

/** Its messages, newest first. Until they come, the inbox row stands in. */
export const useConversation = (
  id: string,
): PagedRead<'listMessages'> & { conversation: Conversation | undefined } => {
  const cache = useCache();
  const read = usePagedRead('listMessages', { id });
  const conversation =
    read.firstPage?.conversation ??
    cache.peekItems('listConversations', {}).find(row => row.id === id);
  return { ...read, conversation: read.isGone ? undefined : conversation };
};

const withMessage = (messages: Message[], added: Message): Message[] =>
  messages.some(({ id }) => id === added.id)
    ? messages
    : [added, ...messages].sort((a, b) => Number(b.id) - Number(a.id));

/** Shows a new message at once, then catches up on counts and read marks. */
export const useReceiveMessage = (): ((message: Message) => void) => {
  const cache = useCache();
  const dispatch = useStoreDispatch();

  return message => {
    const input = { id: message.conversationId };
    cache.updatePages('listMessages', input, (page, index) =>
      index > 0 ? page : { ...page, items: withMessage(page.items, message) },
    );
    dispatch(messageSeen(message));
    void cache.refresh('listMessages', input);
    void cache.refresh('listConversations');
  };
};

/** Marks messages read, but only while the person can really see them. */
export const useMarkRead = (id: string, messages: Message[] = []): void => {
  const viewerId = useViewerId();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const { mutate } = useWrite('markConversationRead', {
    quiet: true,
    refreshes: ['listConversations', 'listNotifications'],
  });

  const canMark = isFocused && isInForeground && !isOffline;
  const throughId = messages.find(
    ({ senderId, readAt }) => senderId !== viewerId && !readAt,
  )?.id;

  useEffect(() => {
    if (canMark && throughId) {
      mutate({ id, throughId });
    }
  }, [canMark, id, mutate, throughId]);
};
