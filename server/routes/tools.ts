import type { toolEndpoints } from '@knotyard/contract/api/tools';
import type { Routes } from './route';

export const toolRoutes: Routes<typeof toolEndpoints> = {};
