import type { articleEndpoints } from '@knotyard/contract/api/articles';
import type { Routes } from './route';

export const articleRoutes: Routes<typeof articleEndpoints> = {};
