import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { forgiving } from '../services/forgivingStorage';
import { keepReadsSaved, SAVED_FOR_MS } from '../services/savedReads';
import { createSavedSession } from '../services/savedSession';
import type { Services } from '../services/services';
import { keepStateSaved, loadSavedState } from './savedState';
import { prefetchViewerReads } from './session';
import { selectViewerId } from './slices/sessionSlice';
import { type AppStore, createStore } from './store';

export interface Runtime {
  store: AppStore;
  queryClient: QueryClient;
  stop: () => void;
}

const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: SAVED_FOR_MS },
      // Otherwise a write made offline would be replayed later, unasked.
      mutations: { networkMode: 'always' },
    },
  });

/** Restores what the last run saved. It never waits for the network. */
export const startRuntime = async (services: Services): Promise<Runtime> => {
  const storage = forgiving(services.storage);
  const savedSession = createSavedSession({ ...services, storage });
  const queryClient = createQueryClient();

  const stopWatchingNetwork = services.network.watch(isOnline => {
    onlineManager.setOnline(isOnline);
    if (isOnline) {
      void savedSession.revokeRetired();
    }
  });
  const foreground = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  const credentials = await savedSession.load();
  const store = createStore(
    { services, queryClient, savedSession },
    {
      ...(await loadSavedState(storage, credentials?.userId ?? null)),
      session: { credentials, signInRequest: null },
    },
  );
  const stopSavingState = keepStateSaved(store, storage);
  const stopSavingReads = await keepReadsSaved(queryClient, storage, () =>
    selectViewerId(store.getState()),
  );
  if (credentials) {
    store.dispatch(prefetchViewerReads(credentials.userId));
  }

  return {
    store,
    queryClient,
    stop: () => {
      stopSavingReads();
      stopSavingState();
      stopWatchingNetwork();
      foreground.remove();
    },
  };
};
