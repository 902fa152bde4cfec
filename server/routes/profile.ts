import type { profileEndpoints } from '@knotyard/contract/api/profile';
import type { Routes } from './route';

export const profileRoutes: Routes<typeof profileEndpoints> = {};
