import type { reportEndpoints } from '@knotyard/contract/api/reports';
import { fileReport } from '../services/inbox/reports';
import type { Routes } from './route';

export const reportRoutes: Routes<typeof reportEndpoints> = {
  fileReport: ({ context, caller, input }) =>
    fileReport(context, caller.userId, input),
};
