import type { notificationEndpoints } from '@knotyard/contract/api/notifications';
import type { Routes } from './route';

export const notificationRoutes: Routes<typeof notificationEndpoints> = {};
