import type { StackReport } from '@knotyard/contract/api/stackReports';
import type { Read } from '../types/reads';
import { type PagedRead, usePagedRead } from './usePagedRead';
import { useRead } from './useRead';

export const useStackReports = (): PagedRead<'listStackReports'> =>
  usePagedRead('listStackReports', {});

export const useStackReport = (id: string): Read<StackReport> =>
  useRead('getStackReport', { id });
