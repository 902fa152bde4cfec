import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  AnswerOf,
  EndpointName,
  InputOf,
} from '@knotyard/contract/endpoints';
import { failedWith } from '../services/apiError';
import { describeError } from '../utils/describeError';
import { useApi } from './useApi';
import { useCache } from './useCache';
import { useIsOffline } from './useIsOffline';
import { useToast } from './useToast';

interface WriteOptions<Name extends EndpointName> {
  /** The reads that a success makes out of date. */
  refreshes?: EndpointName[];
  /** No toast: the form shows the failure itself. */
  quiet?: boolean;
  onSuccess?: (answer: AnswerOf<Name>, input: InputOf<Name>) => void;
  onError?: (error: Error, input: InputOf<Name>) => void;
}

export type Write<Name extends EndpointName> = UseMutationResult<
  AnswerOf<Name>,
  Error,
  InputOf<Name>
> & {
  /** Offline, or already under way. */
  disabled: boolean;
};

export const useWrite = <Name extends EndpointName>(
  name: Name,
  { refreshes, quiet, onSuccess, onError }: WriteOptions<Name> = {},
): Write<Name> => {
  const api = useApi();
  const cache = useCache();
  const showToast = useToast();
  const isOffline = useIsOffline();

  const mutation = useMutation<AnswerOf<Name>, Error, InputOf<Name>>({
    mutationFn: input => api.call(name, input),
    onSuccess: (answer, input) => {
      onSuccess?.(answer, input);
      refreshes?.forEach(read => cache.refresh(read));
    },
    onError: (error, input) => {
      if (failedWith(error, 'session_ended')) {
        return;
      }
      onError?.(error, input);
      if (!quiet) {
        showToast(describeError(error));
      }
    },
  });
  return { ...mutation, disabled: isOffline || mutation.isPending };
};
