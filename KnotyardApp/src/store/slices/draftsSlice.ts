import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { sessionEnded } from './sessionSlice';

/** Unsent text, by conversation. */
export const savedDrafts = z.record(z.string(), z.string());

const initialState: z.infer<typeof savedDrafts> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged: (
      drafts,
      { payload }: PayloadAction<{ conversationId: string; text: string }>,
    ) => {
      if (payload.text) {
        drafts[payload.conversationId] = payload.text;
      } else {
        delete drafts[payload.conversationId];
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { draftChanged } = draftsSlice.actions;
