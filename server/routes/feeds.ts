import type { feedEndpoints } from '@knotyard/contract/api/feeds';
import { readMilestones } from '../services/community/milestones';
import { readShipEvents } from '../services/community/shipping';
import type { Routes } from './route';

export const feedRoutes: Routes<typeof feedEndpoints> = {
  listShipEvents: ({ context, input }) => readShipEvents(context, input.cursor),
  listMilestones: ({ context, input }) => readMilestones(context, input.cursor),
};
