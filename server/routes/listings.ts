import type { listingEndpoints } from '@knotyard/contract/api/listings';
import type { Routes } from './route';

export const listingRoutes: Routes<typeof listingEndpoints> = {};
