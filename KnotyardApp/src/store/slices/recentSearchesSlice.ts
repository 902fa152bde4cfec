import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { sessionEnded } from './sessionSlice';

const MAX_SEARCHES = 8;

/** Newest first. */
export const savedSearches = z.array(z.string());

const initialState: z.infer<typeof savedSearches> = [];

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searchRemembered: (searches, { payload }: PayloadAction<string>) =>
      [
        payload,
        ...searches.filter(old => old.toLowerCase() !== payload.toLowerCase()),
      ].slice(0, MAX_SEARCHES),
    searchesCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { searchRemembered, searchesCleared } =
  recentSearchesSlice.actions;
