import type { WebsiteRoute } from './kit/route';
import { articleRoutes } from './routes/community/articles';
import { founderRoutes } from './routes/community/founders';
import { threadRoutes } from './routes/community/threads';
import { conversationRoutes } from './routes/conversations';
import { frontRoutes } from './routes/front/front';
import { homeRoutes } from './routes/home';
import { investingRoutes } from './routes/investing/investing';
import { jobRoutes } from './routes/listings/jobs';
import { launchRoutes } from './routes/listings/launches';
import { listingRoutes } from './routes/listings/listings';
import { timelineRoutes } from './routes/listings/timeline';
import { updateRoutes } from './routes/listings/updates';
import { mailLinkRoutes } from './routes/mailLinks';
import { operatorRoutes } from './routes/operator/operator';
import { personalDataRoutes } from './routes/privacy/personalData';
import { policyRoutes } from './routes/privacy/policies';
import { productRoutes } from './routes/product/product';
import { deviceRoutes } from './routes/settings/devices';
import { profileRoutes } from './routes/settings/profile';
import { revenueRoutes } from './routes/settings/revenue';
import { securityRoutes } from './routes/settings/security';
import { confirmRoutes } from './routes/signIn/confirm';
import { handoffRoutes } from './routes/signIn/handoff';
import { proofRoutes } from './routes/signIn/proofs';
import { signInRoutes } from './routes/signIn/signIn';

/** Every page and form of the website. */
export const siteMap: WebsiteRoute[] = [
  ...signInRoutes,
  ...proofRoutes,
  ...confirmRoutes,
  ...handoffRoutes,
  ...frontRoutes,
  ...homeRoutes,
  ...productRoutes,
  ...listingRoutes,
  ...timelineRoutes,
  ...launchRoutes,
  ...updateRoutes,
  ...jobRoutes,
  ...articleRoutes,
  ...threadRoutes,
  ...founderRoutes,
  ...conversationRoutes,
  ...investingRoutes,
  ...profileRoutes,
  ...revenueRoutes,
  ...securityRoutes,
  ...deviceRoutes,
  ...mailLinkRoutes,
  ...personalDataRoutes,
  ...policyRoutes,
  ...operatorRoutes,
];
