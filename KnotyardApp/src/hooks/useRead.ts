import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type {
  AnswerOf,
  EndpointName,
  InputOf,
} from '@knotyard/contract/endpoints';
import type { Read } from '../types/reads';
import { type ReadOptions, useReadSource } from './useReadSource';

/**
 * One answer: from the cache at once, and fetched again whenever its screen
 * comes into view. A private read waits until someone is signed in.
 */
export const useRead = <Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  options: ReadOptions & { staleTime?: number } = {},
): Read<AnswerOf<Name>> => {
  const source = useReadSource(name, input, 'answer', options);
  const { data, error, dataUpdatedAt } = useQuery<AnswerOf<Name>>({
    ...source.queryOptions,
    queryFn: context => source.fetchAnswer(input, context),
    staleTime: options.staleTime,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  return source.toRead({ data, error, fetchedAt: dataUpdatedAt });
};
