import type { rankingEndpoints } from '@knotyard/contract/api/rankings';
import { readRanking } from '../services/revenue/rankings';
import type { Routes } from './route';

export const rankingRoutes: Routes<typeof rankingEndpoints> = {
  listRanking: ({ context, input }) => readRanking(context, input),
};
