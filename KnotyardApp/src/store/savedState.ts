import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import type { KeyValueStorage } from '../services/services';
import { parseSaved } from '../utils/parseSaved';
import { savedDrafts } from './slices/draftsSlice';
import { savedSearches } from './slices/recentSearchesSlice';
import { selectViewerId } from './slices/sessionSlice';
import { savedTallies, voteKey } from './slices/votesSlice';
import type { AppStore, StoreState } from './store';

const KEY = 'state';

const savedState = z.object({
  viewerId: z.string().nullable(),
  drafts: savedDrafts,
  recentSearches: savedSearches,
  confirmed: savedTallies,
});

const toSaved = (state: StoreState): z.infer<typeof savedState> => ({
  viewerId: selectViewerId(state),
  drafts: state.drafts,
  recentSearches: state.recentSearches,
  confirmed: state.votes.confirmed,
});

export const loadSavedState = async (
  storage: KeyValueStorage,
  viewerId: string | null,
): Promise<Partial<StoreState>> => {
  const saved = parseSaved(savedState, await storage.getItem(KEY));
  if (saved?.viewerId !== viewerId) {
    return {};
  }
  const { drafts, recentSearches, confirmed } = saved;
  const tallies = Object.fromEntries(
    confirmed.map(tally => [voteKey(tally), tally]),
  );
  return { drafts, recentSearches, votes: { tallies, confirmed, wishes: {} } };
};

export const keepStateSaved = (
  store: AppStore,
  storage: KeyValueStorage,
): (() => void) => {
  let saved = toSaved(store.getState());
  return store.subscribe(() => {
    const next = toSaved(store.getState());
    if (!shallowEqual(saved, next)) {
      saved = next;
      void storage.setItem(KEY, JSON.stringify(next));
    }
  });
};
