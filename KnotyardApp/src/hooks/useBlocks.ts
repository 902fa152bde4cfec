import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCache } from './useCache';
import { type PagedRead, usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useToast } from './useToast';
import { useWrite, type Write } from './useWrite';

export const useBlocks = (): PagedRead<'listBlocks'> =>
  usePagedRead('listBlocks', {});

/** To lay over public lists, which are the same for everyone. */
export const useBlockedIds = (): ReadonlySet<string> => {
  const { data } = useRead('getBlockedIds', {}, { staleTime: 60_000 });
  return useMemo(() => new Set(data?.ids), [data]);
};

export const useBlock = (onBlocked: () => void): Write<'blockPerson'> => {
  const { t } = useTranslation();
  const cache = useCache();
  const showToast = useToast();
  return useWrite('blockPerson', {
    refreshes: ['getBlockedIds', 'listBlocks', 'getDashboard'],
    onSuccess: ({ person: { id, displayName } }) => {
      cache.update('getBlockedIds', {}, ({ ids }) => ({ ids: [...ids, id] }));
      // Dropped rather than refreshed, so that a failed refetch shows none of it.
      void cache.forget('listConversations');
      void cache.forget('listMessages');
      void cache.forget('listNotifications');
      showToast(t('reports.blocked', { name: displayName }));
      onBlocked();
    },
  });
};

export const useUnblock = (): Write<'unblockPerson'> => {
  const { t } = useTranslation();
  const cache = useCache();
  const showToast = useToast();
  return useWrite('unblockPerson', {
    refreshes: [
      'getBlockedIds',
      'listBlocks',
      'listConversations',
      'listNotifications',
      'getDashboard',
    ],
    onSuccess: (_, { blockedId }) => {
      cache.update('getBlockedIds', {}, ({ ids }) => ({
        ids: ids.filter(id => id !== blockedId),
      }));
      cache.updatePages('listBlocks', {}, page => ({
        ...page,
        items: page.items.filter(block => block.blockedId !== blockedId),
      }));
      showToast(t('reports.unblocked'));
    },
  });
};
