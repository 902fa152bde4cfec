import { useMemo } from 'react';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import type {
  AnswerOf,
  EndpointName,
  InputOf,
} from '@knotyard/contract/endpoints';
import { readKey } from '../services/readKeys';
import type { ItemOf, PagedName } from './usePagedRead';
import { useViewerId } from './useSession';

/** Each method reaches every cached read whose input includes `input`. */
interface ReadCache {
  /** The items that `usePagedRead` holds at this moment. Fetches nothing. */
  peekItems<Name extends PagedName>(
    name: Name,
    input: Partial<InputOf<Name>>,
  ): ItemOf<Name>[];
  /** Changes what `useRead` holds. */
  update<Name extends EndpointName>(
    name: Name,
    input: Partial<InputOf<Name>>,
    change: (answer: AnswerOf<Name>) => AnswerOf<Name>,
  ): void;
  /** Changes each page that `usePagedRead` holds. */
  updatePages<Name extends PagedName>(
    name: Name,
    input: Partial<InputOf<Name>>,
    change: (page: AnswerOf<Name>, index: number) => AnswerOf<Name>,
  ): void;
  /** Fetches again past every cache: now if it is shown, or else when it is. */
  refresh<Name extends EndpointName>(
    name: Name,
    input?: Partial<InputOf<Name>>,
  ): Promise<void>;
  /** Like `refresh`, but the old answer goes at once. */
  forget<Name extends EndpointName>(
    name: Name,
    input?: Partial<InputOf<Name>>,
  ): Promise<void>;
}

export const useCache = (): ReadCache => {
  const queryClient = useQueryClient();
  const viewerId = useViewerId();

  return useMemo<ReadCache>(
    () => ({
      peekItems: <Name extends PagedName>(name: Name, input: object) =>
        queryClient
          .getQueriesData<InfiniteData<AnswerOf<Name>>>({
            queryKey: readKey(name, input, 'pages', viewerId),
          })
          .flatMap(([, list]) => list?.pages ?? [])
          .flatMap((page): ItemOf<Name>[] => page.items),
      update: (name, input, change) => {
        queryClient.setQueriesData<ReturnType<typeof change>>(
          { queryKey: readKey(name, input, 'answer', viewerId) },
          answer => (answer === undefined ? undefined : change(answer)),
        );
      },
      updatePages: (name, input, change) => {
        queryClient.setQueriesData<InfiniteData<ReturnType<typeof change>>>(
          { queryKey: readKey(name, input, 'pages', viewerId) },
          list => list && { ...list, pages: list.pages.map(change) },
        );
      },
      refresh: async (name, input = {}) => {
        // A first fetch would be waited for, though it began before the change.
        await queryClient.cancelQueries({ queryKey: [name, input] });
        await queryClient.invalidateQueries({ queryKey: [name, input] });
      },
      forget: (name, input = {}) =>
        queryClient.resetQueries({ queryKey: [name, input] }),
    }),
    [queryClient, viewerId],
  );
};
