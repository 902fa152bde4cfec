import { useMemo } from 'react';
import {
  type InfiniteData,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  AnswerOf,
  EndpointName,
  InputOf,
} from '@knotyard/contract/endpoints';
import type { Page } from '@knotyard/contract/fields';
import type { Paging, Read } from '../types/reads';
import { firstPages } from '../utils/firstPages';
import { type ReadOptions, useReadSource } from './useReadSource';

export type PagedName = {
  [Name in EndpointName]: AnswerOf<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

export type ItemOf<Name extends PagedName> = AnswerOf<Name>['items'][number];

export interface PagedRead<Name extends PagedName>
  extends Read<ItemOf<Name>[]>, Paging {
  /** For what an answer carries beside its items, such as a total. */
  firstPage: AnswerOf<Name> | undefined;
}

// A refetch asks for every loaded page in turn, so a long list does it rarely.
const LONG_LIST_PAGES = 3;
const LONG_LIST_STALE_MS = 5 * 60_000;

/** `useRead` for a list that continues by cursor. `data` is its items so far. */
export const usePagedRead = <Name extends PagedName>(
  name: Name,
  input: InputOf<Name> & { cursor?: string },
  options: ReadOptions = {},
): PagedRead<Name> => {
  const queryClient = useQueryClient();
  const source = useReadSource(name, input, 'pages', options);
  const query = useInfiniteQuery({
    ...source.queryOptions,
    queryFn: context =>
      source.fetchAnswer({ ...input, cursor: context.pageParam }, context),
    initialPageParam: input.cursor as string | undefined,
    getNextPageParam: page => page.nextCursor,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > LONG_LIST_PAGES
        ? LONG_LIST_STALE_MS
        : 0,
  });

  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap((page): ItemOf<Name>[] => page.items),
    [pages],
  );
  const read = source.toRead({
    data: items,
    error: query.isFetchNextPageError ? null : query.error,
  });

  const loadMore = async (): Promise<void> => {
    const next = await query.fetchNextPage({ cancelRefetch: false });
    // During a refetch, the call above has only waited for it to end.
    if (next.isSuccess && next.data.pages.length === pages?.length) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  };

  return {
    ...read,
    firstPage: pages?.[0],
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    moreError: query.isFetchNextPageError ? query.error : null,
    loadMore: () => {
      if (query.hasNextPage) {
        void loadMore();
      }
    },
    refresh: () => {
      if (!read.isOffline) {
        queryClient.setQueryData<InfiniteData<unknown>>(
          source.queryOptions.queryKey,
          loaded => loaded && firstPages(loaded, 1),
          { updatedAt: read.getFetchedAt() },
        );
      }
      return read.refresh();
    },
  };
};
