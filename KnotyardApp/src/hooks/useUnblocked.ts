import { useMemo } from 'react';
import type { ListRead } from '../types/reads';
import { useBlockedIds } from './useBlocks';

/** A public list without the writing of those whom the viewer has blocked. */
export const useUnblocked = <Item extends { id: string; authorId?: string }>(
  read: ListRead<Item>,
): ListRead<Item> => {
  const blockedIds = useBlockedIds();
  const loaded = read.data;
  const data = useMemo(
    () =>
      loaded?.filter(({ authorId }) => !authorId || !blockedIds.has(authorId)),
    [blockedIds, loaded],
  );
  return { ...read, data };
};
