import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { SavedSession } from '../services/savedSession';
import type { Services } from '../services/services';
import { draftsSlice } from './slices/draftsSlice';
import { recentSearchesSlice } from './slices/recentSearchesSlice';
import { sessionSlice, signInRequested } from './slices/sessionSlice';
import { toastSlice } from './slices/toastSlice';
import { votesSlice } from './slices/votesSlice';

const reducer = combineSlices(
  draftsSlice,
  recentSearchesSlice,
  sessionSlice,
  toastSlice,
  votesSlice,
);

interface ThunkTools {
  services: Services;
  queryClient: QueryClient;
  savedSession: SavedSession;
}

export type StoreState = ReturnType<typeof reducer>;
export type StoreDispatch = ThunkDispatch<
  StoreState,
  ThunkTools,
  UnknownAction
>;
export type AppStore = { dispatch: StoreDispatch } & Store<StoreState>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  StoreState,
  ThunkTools,
  UnknownAction
>;

export const createStore = (
  tools: ThunkTools,
  preloadedState: Partial<StoreState>,
): AppStore =>
  configureStore({
    reducer,
    preloadedState,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        // A sign-in request carries a callback, and is never saved.
        serializableCheck: {
          ignoredActions: [signInRequested.type],
          ignoredPaths: ['session.signInRequest'],
        },
      }),
  });
