import { dayOf } from '@knotyard/contract/calendar';
import { runSql } from '@knotyard/dev/postgres';
import { runDueWork } from '../../jobs/worker';
import { findCaller, startSession } from '../../services/accounts/sessions';
import { createUser } from '../../services/accounts/users';
import { addLaunch } from '../../services/launches/schedule';
import { createListing } from '../../services/listings/listings';
import { createApiClient } from './apiClient';

/** Short ways to set a scene on a running server, through its services. */
export const createBuilders = ({ url, context }) => {
  let productCount = 0;
  const sql = (text, values?) =>
    runSql(context.settings.DATABASE_URL, text, values);

  return {
    sql,
    visitor: createApiClient(url),

    /** A signed-in user: `member('Ada')` is @ada, at ada@example.com. */
    member: async (displayName, email?) => {
      const handle = displayName.toLowerCase().replaceAll(' ', '-');
      const user = await createUser(context, email ?? `${handle}@example.com`);
      await user.update({ handle, displayName, profileChosen: true });
      const token = await startSession(context, {
        userId: user.id,
        device: 'Test',
      });
      return {
        id: user.id,
        email: user.email,
        token,
        caller: await findCaller(context, token),
        api: createApiClient(url, token),
      };
    },

    product: (owner, name, fields = {}) =>
      createListing(context, owner.id, {
        name,
        websiteUrl: `product-${++productCount}.example`,
        ...fields,
      }),

    launch: (product, date = dayOf(context.clock())) =>
      addLaunch(context, product, date),

    /** Runs the sweeps and every queued job, those awaiting a retry too. */
    runJobs: async () => {
      await sql(`
        select from graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs), run_at => now())`);
      await runDueWork(context);
    },
  };
};

export const asOwner = product => ({
  productId: product.id,
  userId: product.ownerId,
});
