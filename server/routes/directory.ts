import type { directoryEndpoints } from '@knotyard/contract/api/directory';
import type { Routes } from './route';

export const directoryRoutes: Routes<typeof directoryEndpoints> = {};
