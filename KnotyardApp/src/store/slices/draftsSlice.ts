import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  type OutgoingMessage,
  outgoingMessage,
} from '@knotyard/contract/api/inbox';
import { sessionEnded } from './sessionSlice';

const draftSchema = z.object({
  text: z.string(),
  sending: outgoingMessage.optional(),
  /** Back in `text`. The server may have stored it, so its id is kept. */
  failed: outgoingMessage.optional(),
});
type Draft = z.infer<typeof draftSchema>;

const revertSend = ({ text, sending, failed }: Draft): Draft => ({
  text: [sending?.body, text].filter(Boolean).join('\n'),
  failed: sending ?? failed,
});

/** Keyed by conversation id. A send that was pending at exit has failed. */
export const savedDrafts = z.record(
  z.string(),
  draftSchema.transform(revertSend),
);

type Drafts = Record<string, Draft>;

const initialState: Drafts = {};

type DraftAction<Fields = object> = PayloadAction<
  { conversationId: string } & Fields
>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged: (drafts, { payload }: DraftAction<{ text: string }>) => {
      const { conversationId, text } = payload;
      drafts[conversationId] = { ...drafts[conversationId], text };
    },
    sendBegan: (
      drafts,
      { payload }: DraftAction<{ sending: OutgoingMessage }>,
    ) => {
      drafts[payload.conversationId] = { text: '', sending: payload.sending };
    },
    sendFailed: (drafts, { payload: { conversationId } }: DraftAction) => {
      drafts[conversationId] &&= revertSend(drafts[conversationId]);
    },
    draftsRestored: (drafts, { payload }: PayloadAction<Drafts>) => {
      for (const [conversationId, draft] of Object.entries(payload)) {
        drafts[conversationId] = revertSend(draft);
      }
    },
    /** The server has this message, whatever became of the answer to its send. */
    messageSeen: (drafts, { payload }: DraftAction<OutgoingMessage>) => {
      const { conversationId, clientId, body } = payload;
      const draft = drafts[conversationId];
      if (draft?.sending?.clientId === clientId) {
        delete draft.sending;
      }
      if (draft?.failed?.clientId === clientId) {
        delete draft.failed;
        if (`${draft.text}\n`.startsWith(`${body}\n`)) {
          draft.text = draft.text.slice(body.length + 1);
        }
      }
      if (draft && !draft.text && !draft.sending) {
        delete drafts[conversationId];
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  draftChanged,
  draftsRestored,
  sendBegan,
  sendFailed,
  messageSeen,
} = draftsSlice.actions;
