import type { stackReportEndpoints } from '@knotyard/contract/api/stackReports';
import type { Routes } from './route';

export const stackReportRoutes: Routes<typeof stackReportEndpoints> = {};
