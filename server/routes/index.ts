import type { Endpoints } from '@knotyard/contract/endpoints';
import { articleRoutes } from './articles';
import { authRoutes } from './auth';
import { blockRoutes } from './blocks';
import { directoryRoutes } from './directory';
import { feedRoutes } from './feeds';
import { founderRoutes } from './founders';
import { healthRoutes } from './health';
import { inboxRoutes } from './inbox';
import { launchRoutes } from './launches';
import { listingRoutes } from './listings';
import { liveRoutes } from './live';
import { notificationRoutes } from './notifications';
import { productRoutes } from './products';
import { profileRoutes } from './profile';
import { rankingRoutes } from './rankings';
import { reportRoutes } from './reports';
import { searchRoutes } from './search';
import { stackReportRoutes } from './stackReports';
import { threadRoutes } from './threads';
import { toolRoutes } from './tools';
import { voteRoutes } from './votes';
import type { Routes } from './route';

export const routes: Routes<Endpoints> = {
  ...articleRoutes,
  ...authRoutes,
  ...blockRoutes,
  ...directoryRoutes,
  ...feedRoutes,
  ...founderRoutes,
  ...healthRoutes,
  ...inboxRoutes,
  ...launchRoutes,
  ...listingRoutes,
  ...liveRoutes,
  ...notificationRoutes,
  ...productRoutes,
  ...profileRoutes,
  ...rankingRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...stackReportRoutes,
  ...threadRoutes,
  ...toolRoutes,
  ...voteRoutes,
};
