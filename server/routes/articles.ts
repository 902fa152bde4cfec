import type { articleEndpoints } from '@knotyard/contract/api/articles';
import { readArticle, readArticles } from '../services/community/articles';
import type { Routes } from './route';

export const articleRoutes: Routes<typeof articleEndpoints> = {
  listArticles: ({ context, input }) => readArticles(context, input.cursor),
  getArticle: ({ context, input }) => readArticle(context, input.id),
};
