import type { Article } from '@knotyard/contract/api/articles';
import type { Founder, KnotsLeader } from '@knotyard/contract/api/founders';
import type { ProductSummary } from '@knotyard/contract/api/products';
import type { Thread } from '@knotyard/contract/api/threads';
import type { ListRead, Read } from '../types/reads';
import { useContinuedList } from './useContinuedList';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';

const WORK_LISTS = {
  products: 'listFounderProducts',
  articles: 'listFounderArticles',
  threads: 'listFounderThreads',
} as const;

export type WorkKind = keyof typeof WORK_LISTS;
export type Work = ProductSummary | Article | Thread;

export const useFounder = (id: string): Read<Founder> =>
  useRead('getFounder', { id });

export const useFounderWork = (
  id: string,
  founder: Read<Founder>,
  kind: WorkKind,
): ListRead<Work> =>
  useContinuedList(founder, founder.data?.[kind], WORK_LISTS[kind], { id });

export const useKnotsLeaders = (): ListRead<KnotsLeader> =>
  usePagedRead('listKnotsLeaders', {});
