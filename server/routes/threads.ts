import type { threadEndpoints } from '@knotyard/contract/api/threads';
import type { Routes } from './route';

export const threadRoutes: Routes<typeof threadEndpoints> = {};
