import type { searchEndpoints } from '@knotyard/contract/api/search';
import type { Routes } from './route';

export const searchRoutes: Routes<typeof searchEndpoints> = {};
