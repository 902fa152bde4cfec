import { runDueWork } from '@knotyard/server/jobs/worker';
import type { Backend } from '../backend';
import { createSeedContext } from './seedContext';
import { addConversations } from './steps/conversations';
import { addInvestors, addJobs } from './steps/directory';
import { addBoards } from './steps/launches';
import { markOldNotificationsRead } from './steps/notifications';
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
  markOldNotificationsRead,
];

/**
 * Seeds two years of fictional data through the real services, ending at
 * `clock.now()`, and leaves the clock fixed at that instant.
 */
export const addSample = async (
  backend: Pick<Backend, 'context' | 'clock'>,
): Promise<void> => {
  const seed = createSeedContext(backend);
  const users = await addPeople(seed);
  const products = await addProducts(seed, users);
  for (const step of STEPS) {
    await step({ ...seed, ...users, products });
  }
  seed.setClock(seed.now);
  await runDueWork(seed.context);
};
