import type { founderEndpoints } from '@knotyard/contract/api/founders';
import {
  readFounder,
  readFounderArticles,
  readFounderProducts,
  readFounderThreads,
  readKnotsLeaders,
} from '../services/community/founders';
import type { Routes } from './route';

export const founderRoutes: Routes<typeof founderEndpoints> = {
  getFounder: ({ context, input }) => readFounder(context, input.id),
  listFounderProducts: ({ context, input }) =>
    readFounderProducts(context, input),
  listFounderArticles: ({ context, input }) =>
    readFounderArticles(context, input),
  listFounderThreads: ({ context, input }) =>
    readFounderThreads(context, input),
  listKnotsLeaders: ({ context, input }) =>
    readKnotsLeaders(context, input.cursor),
};
