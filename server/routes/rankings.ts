import type { rankingEndpoints } from '@knotyard/contract/api/rankings';
import type { Routes } from './route';

export const rankingRoutes: Routes<typeof rankingEndpoints> = {};
