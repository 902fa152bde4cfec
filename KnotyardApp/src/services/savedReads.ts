import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  DehydratedState,
  InfiniteData,
  QueryClient,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import type { EndpointGroup } from '@knotyard/contract/endpoint';
import { endpoints } from '@knotyard/contract/endpoints';
import { firstPages } from '../utils/firstPages';
import { isGoneError } from './apiError';
import { isVisibleTo } from './readKeys';
import type { KeyValueStorage } from './services';

export const SAVED_FOR_MS = 7 * 24 * 60 * 60 * 1000;

const VERSION = '1';
const MAX_PAGES = 2;
// Well under the 2 MB at which Android fails to read an entry back.
const MAX_CHARACTERS = 400_000;

type SavedRead = DehydratedState['queries'][number];

const withReads = (
  client: PersistedClient,
  change: (reads: SavedRead[]) => SavedRead[],
): PersistedClient => ({
  ...client,
  clientState: { mutations: [], queries: change(client.clientState.queries) },
});

// The last good answer is worth keeping even if a refetch has failed since.
const lastGoodAnswer = ({ state, ...read }: SavedRead): SavedRead => ({
  ...read,
  state: {
    ...state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    data:
      read.queryKey[2] === 'pages'
        ? firstPages(state.data as InfiniteData<unknown>, MAX_PAGES)
        : state.data,
  },
});

const newestThatFit = (reads: SavedRead[]): SavedRead[] => {
  let room = MAX_CHARACTERS;
  return reads
    .map(lastGoodAnswer)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(read => {
      const { length } = JSON.stringify(read);
      const fits = length <= room;
      room -= fits ? length : 0;
      return fits;
    });
};

// What another version of the app saved may no longer be what screens expect.
const matchesContract = ({ queryKey, state }: SavedRead): boolean => {
  const [name, , shape] = queryKey;
  const answer =
    (endpoints as EndpointGroup)[String(name)]?.answer ?? z.never();
  const schema =
    shape === 'pages' ? z.object({ pages: z.array(answer) }) : answer;
  return schema.safeParse(state.data).success;
};

/** Fills the cache from storage, then saves it until told to stop. */
export const keepReadsSaved = async (
  queryClient: QueryClient,
  storage: KeyValueStorage,
  getViewerId: () => string | null,
): Promise<() => void> => {
  const viewersOwn = (reads: SavedRead[]): SavedRead[] =>
    reads.filter(read => isVisibleTo(read.queryKey, getViewerId()));

  const persister = createAsyncStoragePersister({
    storage,
    key: 'reads',
    serialize: client =>
      JSON.stringify(withReads(client, all => newestThatFit(viewersOwn(all)))),
    deserialize: text =>
      withReads(JSON.parse(text), all =>
        viewersOwn(all).filter(matchesContract),
      ),
  });
  const options = {
    queryClient,
    buster: VERSION,
    persister: {
      ...persister,
      // A cache that can't be read is an empty one.
      restoreClient: () =>
        Promise.resolve(persister.restoreClient()).catch(() => undefined),
    },
  };

  await persistQueryClientRestore({ ...options, maxAge: SAVED_FOR_MS });
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined &&
        !meta?.transient &&
        !isGoneError(state.error),
    },
  });
};
