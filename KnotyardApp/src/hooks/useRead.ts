import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type {
  AnswerOf,
  EndpointName,
  InputOf,
} from '@knotyard/contract/endpoints';
import type { Read } from '../types/reads';
import { type ReadOptions, useReadSource } from './useReadSource';

interface SingleReadOptions extends ReadOptions {
  staleTime?: number;
  /** Returns the previous input's data while this input's request is running. */
  keepPrevious?: boolean;
}

/**
 * Returns the cached response at once, and refetches when its screen gains
 * focus. A private read is disabled until there is a session.
 */
export const useRead = <Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  options: SingleReadOptions = {},
): Read<AnswerOf<Name>> => {
  const source = useReadSource(name, input, 'answer', options);
  const query = useQuery<AnswerOf<Name>>({
    ...source.queryOptions,
    queryFn: context => source.fetchAnswer(input, context),
    staleTime: options.staleTime,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  // Offline the request is paused, so a placeholder would never be replaced.
  const data =
    query.isPlaceholderData && query.isPaused ? undefined : query.data;
  return source.toRead({ data, error: query.error });
};
