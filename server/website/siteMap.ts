import type { WebsiteRoute } from './kit/route';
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
];
