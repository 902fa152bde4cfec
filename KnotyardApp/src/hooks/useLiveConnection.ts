import { useEffect } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { selectToken } from '../store/slices/sessionSlice';
import { useApi } from './useApi';
import { useServices } from './useServices';
import { useStoreSelector } from './useStore';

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
        onReconnect: () => queryClient.invalidateQueries(),
      }),
    [api, liveEvents, queryClient, token],
  );
};
