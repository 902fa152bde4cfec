import type { RankingMetric } from '@knotyard/contract/api/rankings';
import { type PagedRead, usePagedRead } from './usePagedRead';

export interface RankingFilter {
  metric: RankingMetric;
  minMrr: number;
}

export const useRanking = (filter: RankingFilter): PagedRead<'listRanking'> =>
  usePagedRead('listRanking', filter);
