import { useConversations } from './useConversations';

export const useInboxBadge = (): number =>
  useConversations().firstPage?.unreadConversations ?? 0;
