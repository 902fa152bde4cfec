import type { stackReportEndpoints } from '@knotyard/contract/api/stackReports';
import { readStackReport, readStackReports } from '../services/stacks/reports';
import type { Routes } from './route';

export const stackReportRoutes: Routes<typeof stackReportEndpoints> = {
  listStackReports: ({ context, input }) =>
    readStackReports(context, input.cursor),
  getStackReport: ({ context, input }) => readStackReport(context, input.id),
};
