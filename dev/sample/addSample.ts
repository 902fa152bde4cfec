import { dayOf } from '@knotyard/contract/calendar';
import { createUser } from '@knotyard/server/services/accounts/users';
import { addLaunch } from '@knotyard/server/services/launches/schedule';
import { createListing } from '@knotyard/server/services/listings/listings';
import type { Backend } from '../backend';

export const SAMPLE_FOUNDER = 'founder@knotyard.example';

export const addSample = async ({ context }: Backend): Promise<void> => {
  const owner = await createUser(context, SAMPLE_FOUNDER);
  const product = await createListing(context, owner.id, {
    name: 'Tidepool',
    tagline: 'Uptime checks for cron jobs',
    websiteUrl: 'tidepool.example',
  });
  await addLaunch(context, product, dayOf(context.clock()));
};
