import type { Article } from '@knotyard/contract/api/articles';
import type { ListRead, Read } from '../types/reads';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useUnblocked } from './useUnblocked';

export const useArticles = (): ListRead<Article> =>
  useUnblocked(usePagedRead('listArticles', {}));

export const useArticle = (id: string): Read<Article> =>
  useRead('getArticle', { id });
