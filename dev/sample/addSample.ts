import { runDueWork } from '@knotyard/server/jobs/worker';
import type { Backend } from '../backend';
import { setStage } from './stage';
import { addConversations } from './steps/conversations';
import { addInvestors, addJobs } from './steps/directory';
import { addBoards } from './steps/launches';
import { readOldNotifications } from './steps/notifications';
import { addPeople } from './steps/people';
import { addProducts } from './steps/products';
import { addRevenue } from './steps/revenue';
import { addStacks } from './steps/stacks';
import { addViews } from './steps/views';
import { addArticles, addShipUpdates, addThreads } from './steps/writing';

// Revenue follows launches, which record it, and precedes writing, which quotes it.
const STEPS = [
  addStacks,
  addBoards,
  addRevenue,
  addInvestors,
  addJobs,
  addArticles,
  addThreads,
  addShipUpdates,
  addConversations,
  addViews,
  readOldNotifications,
];

/**
 * Plays two years of a made-up community through the real services, up to the
 * moment on the clock, and leaves the clock stopped there.
 */
export const addSample = async (
  backend: Pick<Backend, 'context' | 'clock'>,
): Promise<void> => {
  const stage = setStage(backend);
  const cast = await addPeople(stage);
  const products = await addProducts(stage, cast);
  for (const step of STEPS) {
    await step({ ...stage, ...cast, products });
  }
  stage.travelTo(stage.now);
  await runDueWork(stage.context);
};
