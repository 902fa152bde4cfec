import { useEffect } from 'react';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { isVisibleTo } from '../services/readKeys';
import { selectToken } from '../store/slices/sessionSlice';
import { useApi } from './useApi';
import { useServices } from './useServices';
import { useStoreSelector } from './useStore';

// Public reads aren't invalidated, or every phone would pass the CDN at once.
const catchUp = (queryClient: QueryClient): void => {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => !isVisibleTo(queryKey, null),
    refetchType: 'none',
  });
  void queryClient.refetchQueries({ type: 'active' });
};

/** Holds the app's one connection, made anew for each sign-in and sign-out. */
export const useLiveConnection = (): void => {
  const { liveEvents } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const token = useStoreSelector(selectToken);

  useEffect(
    () =>
      liveEvents.connect({
        getTicket: async () =>
          token ? (await api.call('createLiveTicket', {})).ticket : null,
        onReconnect: () => catchUp(queryClient),
      }),
    [api, liveEvents, queryClient, token],
  );
};
