import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Credentials } from '../../services/savedSession';

export interface SignInRequest {
  /** The sheet's title, such as "Sign in to upvote Postloom". */
  reason?: string;
  /** What the person was trying to do. It runs once the sheet has closed. */
  onSignedIn?: (viewerId: string) => void;
}

interface SessionState {
  credentials: Credentials | null;
  signInRequest: SignInRequest | null;
}

const initialState: SessionState = { credentials: null, signInRequest: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionBegan: (state, { payload }: PayloadAction<Credentials>) => {
      state.credentials = payload;
    },
    sessionEnded: () => initialState,
    signInRequested: (state, { payload }: PayloadAction<SignInRequest>) => {
      state.signInRequest = payload;
    },
    signInClosed: state => {
      state.signInRequest = null;
    },
  },
  selectors: {
    selectToken: state => state.credentials?.token,
    selectViewerId: state => state.credentials?.userId ?? null,
    selectSignInRequest: state => state.signInRequest,
  },
});

export const { sessionBegan, sessionEnded, signInRequested, signInClosed } =
  sessionSlice.actions;
export const { selectToken, selectViewerId, selectSignInRequest } =
  sessionSlice.selectors;
