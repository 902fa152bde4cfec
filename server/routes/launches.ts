import type { launchEndpoints } from '@knotyard/contract/api/launches';
import { readBoard } from '../services/launches/board';
import type { Routes } from './route';

export const launchRoutes: Routes<typeof launchEndpoints> = {
  listLaunches: ({ context, input }) => readBoard(context, input),
};
