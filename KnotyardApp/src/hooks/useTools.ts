import type { ToolPage } from '@knotyard/contract/api/tools';
import type { Read } from '../types/reads';
import { type PagedRead, usePagedRead } from './usePagedRead';
import { useRead } from './useRead';

export const useTools = (category?: string): PagedRead<'listTools'> =>
  usePagedRead('listTools', { category });

export const useTool = (id: string): Read<ToolPage> =>
  useRead('getTool', { id });

export const useToolProducts = (id: string): PagedRead<'listToolProducts'> =>
  usePagedRead('listToolProducts', { id });
