import { useMemo, useState } from 'react';
import type { InputOf } from '@knotyard/contract/endpoints';
import type { Page } from '@knotyard/contract/fields';
import type { ListRead, Read } from '../types/reads';
import { type ItemOf, type PagedName, usePagedRead } from './usePagedRead';

/** A list whose first page came inside `parent`, and whose rest is at `name`. */
export const useContinuedList = <Name extends PagedName>(
  parent: Read<unknown>,
  firstPage: Page<ItemOf<Name>> | undefined,
  name: Name,
  input: InputOf<Name>,
): ListRead<ItemOf<Name>> => {
  const [reached, setReached] = useState<string>();
  const cursor = firstPage?.nextCursor ?? undefined;
  const enabled = cursor !== undefined && cursor === reached;
  const rest = usePagedRead(
    name,
    { ...input, cursor },
    { enabled, transient: true },
  );

  const later = enabled ? rest.data : undefined;
  const data = useMemo(
    () => firstPage && [...firstPage.items, ...(later ?? [])],
    [firstPage, later],
  );
  const refresh = (): Promise<void> => {
    setReached(undefined);
    return parent.refresh();
  };

  if (later) {
    return { ...rest, ...parent, data, refresh };
  }
  return {
    ...parent,
    data,
    refresh,
    hasMore: cursor !== undefined,
    isLoadingMore: enabled && !rest.error && !rest.isOffline,
    moreError: rest.error,
    loadMore: () =>
      enabled && rest.error ? rest.refresh() : setReached(cursor),
  };
};
