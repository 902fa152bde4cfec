import type { feedEndpoints } from '@knotyard/contract/api/feeds';
import type { Routes } from './route';

export const feedRoutes: Routes<typeof feedEndpoints> = {};
