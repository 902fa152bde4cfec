import type { healthEndpoints } from '@knotyard/contract/api/health';
import { checkHealth } from '../services/health';
import type { Routes } from './route';

export const healthRoutes: Routes<typeof healthEndpoints> = {
  checkHealth: ({ context }) => checkHealth(context),
};
