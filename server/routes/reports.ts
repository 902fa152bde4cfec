import type { reportEndpoints } from '@knotyard/contract/api/reports';
import type { Routes } from './route';

export const reportRoutes: Routes<typeof reportEndpoints> = {};
