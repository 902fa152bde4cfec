import { t } from 'i18next';
import type { Endpoint } from '@knotyard/contract/endpoint';
import {
  type AnswerOf,
  type EndpointName,
  endpoints,
  type InputOf,
} from '@knotyard/contract/endpoints';
import type { CallOptions } from '../services/api';
import { ApiError, failedWith } from '../services/apiError';
import { isVisibleTo, readKey } from '../services/readKeys';
import { draftsRestored } from './slices/draftsSlice';
import {
  selectSignInRequest,
  selectToken,
  selectViewerId,
  sessionBegan,
  sessionEnded,
  signInClosed,
  type SignInRequest,
  signInRequested,
} from './slices/sessionSlice';
import type { Thunk } from './store';

/**
 * Rows combine public data with these reads. Without a prefetch they would be
 * requested only when the first row mounts, which is a second round trip.
 */
export const prefetchViewerReads =
  (viewerId: string): Thunk =>
  (dispatch, _, { queryClient }) => {
    for (const name of ['getMyVotes', 'getBlockedIds'] as const) {
      void queryClient.prefetchQuery({
        queryKey: readKey(name, {}, 'answer', viewerId),
        queryFn: () => dispatch(callAsViewer(name, {})),
      });
    }
  };

export const beginSession =
  ({ token, user }: AnswerOf<'signIn'>): Thunk =>
  (dispatch, _, { queryClient, savedSession }) => {
    const credentials = { token, userId: user.id };
    queryClient.setQueryData(readKey('getMe', {}, 'answer', user.id), user);
    dispatch(sessionBegan(credentials));
    dispatch(prefetchViewerReads(user.id));
    void savedSession.save(credentials);
  };

const endSession =
  (): Thunk =>
  (dispatch, _, { queryClient, savedSession }) => {
    dispatch(sessionEnded());
    queryClient.removeQueries({
      predicate: ({ queryKey }) => !isVisibleTo(queryKey, null),
    });
    void savedSession.forget();
  };

/**
 * Handles a 401. Drafts leave the store and storage with the session, and are
 * restored only if the same account signs in through the sheet that opens.
 */
const expireSession = (): Thunk => (dispatch, getState) => {
  const expiredViewerId = selectViewerId(getState());
  const { drafts } = getState();
  dispatch(endSession());
  dispatch(
    signInRequested({
      reason: t('common.signInAgain'),
      onSignedIn: viewerId => {
        if (viewerId === expiredViewerId) {
          dispatch(draftsRestored(drafts));
        }
      },
    }),
  );
};

/** Calls `onSignedIn` now if there is a session, or else after a sign-in. */
export const requireSignIn =
  (request: Required<SignInRequest>): Thunk =>
  (dispatch, getState) => {
    const viewerId = selectViewerId(getState());
    if (viewerId) {
      request.onSignedIn(viewerId);
    } else {
      dispatch(signInRequested(request));
    }
  };

export const signOut =
  (): Thunk =>
  (dispatch, getState, { savedSession }) => {
    const token = selectToken(getState());
    if (token) {
      dispatch(endSession());
      void savedSession.retire(token);
    }
  };

/** Closes the sheet and, if it signed someone in, does what they came for. */
export const closeSignIn = (): Thunk => (dispatch, getState) => {
  const request = selectSignInRequest(getState());
  const viewerId = selectViewerId(getState());
  dispatch(signInClosed());
  if (viewerId) {
    request?.onSignedIn?.(viewerId);
  }
};

/**
 * Calls the API as whoever is signed in. A private call that outlives its
 * session fails with `session_ended`, so the next account never sees its result.
 */
export const callAsViewer =
  <Name extends EndpointName>(
    name: Name,
    input: InputOf<Name>,
    options?: CallOptions,
  ): Thunk<Promise<AnswerOf<Name>>> =>
  (dispatch, getState, { services: { api } }) => {
    const { access }: Endpoint = endpoints[name];
    if (access === 'public') {
      return api.call(name, input, options);
    }
    const token = selectToken(getState());
    const isSameSession = (): boolean => selectToken(getState()) === token;

    return api
      .call(name, input, { ...options, token })
      .catch(error => {
        if (failedWith(error, 'signed_out') && isSameSession()) {
          dispatch(expireSession());
        }
        throw error;
      })
      .finally(() => {
        if (!isSameSession()) {
          throw new ApiError('session_ended');
        }
      });
  };
