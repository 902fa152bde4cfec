import { useEffect, useEffectEvent, useMemo } from 'react';
import { PAGE_SIZE } from '@knotyard/contract/limits';
import type { ListRead } from '../types/reads';
import { useBlockedIds } from './useBlocks';

/** A public list without the writing of those whom the viewer has blocked. */
export const useUnblocked = <Item extends { authorId: string }>(
  read: ListRead<Item>,
): ListRead<Item> => {
  const blockedIds = useBlockedIds();
  const loaded = read.data;

  // A page that adds no row gives nothing to scroll to, and so no next page.
  const loadMore = useEffectEvent(() => read.loadMore?.());
  useEffect(() => {
    const lastPage = loaded?.slice(-PAGE_SIZE);
    if (lastPage?.every(({ authorId }) => blockedIds.has(authorId))) {
      loadMore();
    }
  }, [blockedIds, loaded]);

  const data = useMemo(
    () => loaded?.filter(({ authorId }) => !blockedIds.has(authorId)),
    [blockedIds, loaded],
  );
  return { ...read, data };
};
