import type { blockEndpoints } from '@knotyard/contract/api/blocks';
import type { Routes } from './route';

export const blockRoutes: Routes<typeof blockEndpoints> = {};
