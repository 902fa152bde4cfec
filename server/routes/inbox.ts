import type { inboxEndpoints } from '@knotyard/contract/api/inbox';
import type { Routes } from './route';

export const inboxRoutes: Routes<typeof inboxEndpoints> = {};
