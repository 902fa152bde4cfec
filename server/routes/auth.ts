import type { authEndpoints } from '@knotyard/contract/api/auth';
import type { Routes } from './route';

export const authRoutes: Routes<typeof authEndpoints> = {};
