import { useMemo } from 'react';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import {
  beginSession,
  closeSignIn,
  requireSignIn,
  signOut,
} from '../store/session';
import {
  selectSignInRequest,
  selectViewerId,
  type SignInRequest,
  signInRequested,
} from '../store/slices/sessionSlice';
import { useStoreDispatch, useStoreSelector } from './useStore';

interface SessionActions {
  requestSignIn: (request?: SignInRequest) => void;
  /** Like `requestSignIn`, but skips the sheet if there is a session. */
  requireSignIn: (request: Required<SignInRequest>) => void;
  /** Leaves the sheet open, since a new account has a name to choose. */
  beginSession: (answer: AnswerOf<'signIn'>) => void;
  closeSignIn: () => void;
  signOut: () => void;
}

/** Null when signed out. */
export const useViewerId = (): string | null =>
  useStoreSelector(selectViewerId);

export const useSignInRequest = (): SignInRequest | null =>
  useStoreSelector(selectSignInRequest);

export const useSession = (): SessionActions => {
  const dispatch = useStoreDispatch();
  return useMemo<SessionActions>(
    () => ({
      requestSignIn: (request = {}) => dispatch(signInRequested(request)),
      requireSignIn: request => dispatch(requireSignIn(request)),
      beginSession: answer => dispatch(beginSession(answer)),
      closeSignIn: () => dispatch(closeSignIn()),
      signOut: () => dispatch(signOut()),
    }),
    [dispatch],
  );
};
