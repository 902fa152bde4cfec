import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import {
  MIN_QUERY_LENGTH,
  type SearchGroup,
  type SearchResults,
} from '@knotyard/contract/api/search';
import { countCodePoints } from '@knotyard/contract/fields';
import {
  searchesCleared,
  searchRemembered,
} from '../store/slices/recentSearchesSlice';
import type { ListRead, Read } from '../types/reads';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useViewerId } from './useSession';
import { useStoreDispatch, useStoreSelector } from './useStore';

const DEBOUNCE_MS = 300;

export type HitOf<Group extends SearchGroup> = SearchResults[Group][number];

interface SearchText {
  typed: string;
  /** What to search for: empty until enough is typed and the typing pauses. */
  query: string;
  /** `typed` is not empty, but is shorter than `MIN_QUERY_LENGTH`. */
  isTooShort: boolean;
  type: (text: string) => void;
  /** Searches without waiting. */
  submit: (text: string) => void;
}

export const useSearchText = (): SearchText => {
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  const setQueryDebounced = useDebouncedCallback(setQuery, DEBOUNCE_MS);
  const isSignedOut = useViewerId() === null;

  // The Search tab stays mounted, and would show this query to the next account.
  useEffect(() => {
    if (isSignedOut) {
      setQueryDebounced.cancel();
      setTyped('');
      setQuery('');
    }
  }, [isSignedOut, setQueryDebounced]);

  const type = (text: string): void => {
    setTyped(text);
    if (countCodePoints(text.trim()) >= MIN_QUERY_LENGTH) {
      setQueryDebounced(text.trim());
    } else {
      setQueryDebounced.cancel();
      setQuery('');
    }
  };

  const typedLength = countCodePoints(typed.trim());
  return {
    typed,
    query,
    isTooShort: typedLength > 0 && typedLength < MIN_QUERY_LENGTH,
    type,
    submit: text => {
      type(text);
      setQueryDebounced.flush();
    },
  };
};

export const useSearchResults = (q: string): Read<SearchResults> =>
  useRead('search', { q }, { keepPrevious: true, transient: true });

const GROUP_LISTS = {
  products: 'searchProducts',
  tools: 'searchTools',
  founders: 'searchFounders',
  threads: 'searchThreads',
} as const;

export const useSearchGroup = (
  group: SearchGroup,
  q: string,
): ListRead<HitOf<SearchGroup>> =>
  usePagedRead(GROUP_LISTS[group], { q }, { transient: true });

interface RecentSearches {
  searches: string[];
  remember: (query: string) => void;
  forgetAll: () => void;
}

export const useRecentSearches = (): RecentSearches => {
  const dispatch = useStoreDispatch();
  return {
    searches: useStoreSelector(state => state.recentSearches),
    remember: query => dispatch(searchRemembered(query)),
    forgetAll: () => dispatch(searchesCleared()),
  };
};
