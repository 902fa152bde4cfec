import type { listingEndpoints } from '@knotyard/contract/api/listings';
import {
  readDashboard,
  readListingsOf,
  readWatchers,
} from '../services/dashboard/dashboard';
import { limitViewsFrom, recordView } from '../services/dashboard/views';
import { normalizeClientIp } from '../services/clientIp';
import type { Routes } from './route';

export const listingRoutes: Routes<typeof listingEndpoints> = {
  recordView: async ({
    context,
    caller,
    request,
    input: { id, installId },
  }) => {
    await limitViewsFrom(context, normalizeClientIp(request.ip));
    const viewer = caller ? { userId: caller.userId } : { installId };
    await recordView(context, id, viewer);
  },
  listMyListings: ({ context, caller, input }) =>
    readListingsOf(context, caller.userId, input.cursor),
  getDashboard: ({ context, caller: { userId }, input }) =>
    readDashboard(context, { productId: input.id, userId }),
  listWatchers: ({ context, caller: { userId }, input }) =>
    readWatchers(context, { productId: input.id, userId }, input.cursor),
};
