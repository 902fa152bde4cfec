import { useContext, useEffect, useEffectEvent } from 'react';
import { NavigationContext } from '@react-navigation/native';
import {
  type QueryFunctionContext,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query';
import {
  type AnswerOf,
  type EndpointName,
  endpoints,
  type InputOf,
} from '@knotyard/contract/endpoints';
import { isGoneError } from '../services/apiError';
import { readKey, type ReadShape } from '../services/readKeys';
import type { Read } from '../types/reads';
import { useApi } from './useApi';
import { useIsOffline } from './useIsOffline';
import { useViewerId } from './useSession';

export interface ReadOptions {
  enabled?: boolean;
  /** Soon forgotten and never saved, like the answer to one keystroke. */
  transient?: boolean;
}

interface ReadSource<Name extends EndpointName> {
  queryOptions: { queryKey: QueryKey; enabled: boolean };
  fetchAnswer: (
    input: InputOf<Name>,
    context: Pick<QueryFunctionContext, 'signal'>,
  ) => Promise<AnswerOf<Name>>;
  toRead: <Data>(outcome: Pick<Read<Data>, 'data' | 'error'>) => Read<Data>;
}

const TRANSIENT = { meta: { transient: true }, gcTime: 5 * 60_000 };

/** What `useRead` and `usePagedRead` share. */
export const useReadSource = <Name extends EndpointName>(
  name: Name,
  input: object,
  shape: ReadShape,
  { enabled = true, transient }: ReadOptions,
): ReadSource<Name> => {
  const api = useApi();
  const queryClient = useQueryClient();
  const viewerId = useViewerId();
  const isOffline = useIsOffline();
  const screen = useContext(NavigationContext);

  const queryKey = readKey(name, input, shape, viewerId);
  const isAllowed = viewerId !== null || endpoints[name].access !== 'private';

  const handleFocus = useEffectEvent(() => {
    void queryClient.refetchQueries(
      { queryKey, exact: true, stale: true },
      { cancelRefetch: false },
    );
  });
  useEffect(() => screen?.addListener('focus', () => handleFocus()), [screen]);

  return {
    queryOptions: {
      queryKey,
      enabled: enabled && isAllowed,
      ...(transient && TRANSIENT),
    },
    fetchAnswer: (fields, { signal }) =>
      api.call(name, fields, {
        signal,
        // What is known to have changed mustn't come from a cache on the way.
        fresh: queryClient.getQueryState(queryKey)?.isInvalidated,
      }),
    toRead: ({ data, error }) => {
      const isGone = isGoneError(error);
      return {
        data: isGone ? undefined : data,
        error,
        isGone,
        isOffline,
        getFetchedAt: () =>
          queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
        refresh: () => queryClient.invalidateQueries({ queryKey, exact: true }),
      };
    },
  };
};
