import type { InputOf } from '@knotyard/contract/endpoints';
import { type PagedRead, usePagedRead } from './usePagedRead';

export const useInvestors = (
  filters: InputOf<'listInvestors'>,
): PagedRead<'listInvestors'> => usePagedRead('listInvestors', filters);

export const useJobs = (filters: InputOf<'listJobs'>): PagedRead<'listJobs'> =>
  usePagedRead('listJobs', filters);
