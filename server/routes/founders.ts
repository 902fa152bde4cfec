import type { founderEndpoints } from '@knotyard/contract/api/founders';
import type { Routes } from './route';

export const founderRoutes: Routes<typeof founderEndpoints> = {};
