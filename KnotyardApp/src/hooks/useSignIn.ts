import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { PROVIDER_RETURN_PATH } from '@knotyard/contract/api/auth';
import type { AnswerOf } from '@knotyard/contract/endpoints';
import { appLink } from '@knotyard/contract/website';
import type { Read } from '../types/reads';
import { useApi } from './useApi';
import { useRead } from './useRead';
import { useServices } from './useServices';
import { useSession, useSignInRequest } from './useSession';

export const useProviders = (): Read<AnswerOf<'listProviders'>> =>
  useRead('listProviders', {});

/** Begins the session. The sheet closes, unless there is a name to choose. */
export const useFinishSignIn = (): ((answer: AnswerOf<'signIn'>) => void) => {
  const request = useSignInRequest();
  const { beginSession, closeSignIn, requestSignIn } = useSession();
  return answer => {
    beginSession(answer);
    if (answer.user.profileChosen) {
      closeSignIn();
    } else {
      requestSignIn(request ?? {});
    }
  };
};

/** The whole trip to a provider, given its id. Backing out is no failure. */
export const useProviderSignIn = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const { browser } = useServices();
  const finishSignIn = useFinishSignIn();

  return useMutation({
    mutationFn: async provider => {
      const { attempt, url } = await api.call('startProviderSignIn', {
        provider,
      });
      const link = await browser.openAuth(url, appLink(PROVIDER_RETURN_PATH));
      const token = link?.match(/\?([^#]+)/)?.[1];
      if (token && !token.split('&').includes('error=access_denied')) {
        finishSignIn(await api.call('signIn', { attempt, provider, token }));
      }
    },
  });
};
