import type { directoryEndpoints } from '@knotyard/contract/api/directory';
import { readInvestors } from '../services/directory/investors';
import { readJobs } from '../services/directory/jobs';
import type { Routes } from './route';

export const directoryRoutes: Routes<typeof directoryEndpoints> = {
  listInvestors: ({ context, input }) => readInvestors(context, input),
  listJobs: ({ context, input }) => readJobs(context, input),
};
