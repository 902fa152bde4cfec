import type { liveEndpoints } from '@knotyard/contract/api/live';
import type { Routes } from './route';

export const liveRoutes: Routes<typeof liveEndpoints> = {};
