import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { type LiveData, liveEvents } from '@knotyard/contract/api/live';
import type { VoteTally, VoteTarget } from '@knotyard/contract/api/votes';
import { sessionEnded } from './sessionSlice';

const MAX_CONFIRMED = 50;

export const savedTallies = z.array(liveEvents['vote.count']);

type TargetTally = LiveData<'vote.count'>;

/** What a button shows from the tap until the server has answered. */
export interface VoteWish {
  voted: boolean;
  upvotes: number;
}

interface VotesState {
  /** The newest count heard for each target, laid over its rows. */
  tallies: Record<string, VoteTally>;
  /** Counts after the viewer's latest votes, which saved lists predate. */
  confirmed: TargetTally[];
  wishes: Record<string, VoteWish>;
}

const initialState: VotesState = { tallies: {}, confirmed: [], wishes: {} };

export const voteKey = ({ targetType, targetId }: VoteTarget): string =>
  `${targetType}:${targetId}`;

export const newerTally = (one: VoteTally, other?: VoteTally): VoteTally =>
  other && other.voteVersion > one.voteVersion ? other : one;

const keepNewest = ({ tallies }: VotesState, heard: TargetTally): void => {
  const key = voteKey(heard);
  tallies[key] = newerTally(tallies[key] ?? heard, heard);
};

export const votesSlice = createSlice({
  name: 'votes',
  initialState,
  reducers: {
    tallyHeard: (state, { payload }: PayloadAction<TargetTally>) => {
      keepNewest(state, payload);
    },
    voteWished: (
      state,
      { payload }: PayloadAction<{ target: VoteTarget; wish: VoteWish }>,
    ) => {
      state.wishes[voteKey(payload.target)] = payload.wish;
    },
    voteConfirmed: (state, { payload }: PayloadAction<TargetTally>) => {
      keepNewest(state, payload);
      state.confirmed = [...state.confirmed, payload].slice(-MAX_CONFIRMED);
    },
    wishSettled: (state, { payload }: PayloadAction<VoteTarget>) => {
      delete state.wishes[voteKey(payload)];
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.confirmed = [];
      state.wishes = {};
    }),
});

export const { tallyHeard, voteWished, voteConfirmed, wishSettled } =
  votesSlice.actions;
