import type { liveEndpoints } from '@knotyard/contract/api/live';
import { issueTicket } from '../services/accounts/tickets';
import type { Routes } from './route';

export const liveRoutes: Routes<typeof liveEndpoints> = {
  createLiveTicket: async ({ context, caller }) => ({
    ticket: await issueTicket(context, caller, 'live'),
  }),
};
