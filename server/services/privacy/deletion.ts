import { deleteRateLimits } from '../../db/queries/personalData';
import { requireConfirmation } from '../accounts/confirmation';
import type { Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { acquireModerationLocks } from '../moderation/locks';
import { RATE_LIMITS } from '../rateLimits';

/** Foreign-key cascades delete the dependent rows; triggers update counters. */
export const deleteAccount = (
  context: Context,
  userId: string,
): Promise<void> =>
  context.db.transaction(async () => {
    await acquireModerationLocks(context);
    await context.db.models.User.destroy({ where: { id: userId } });
    await context.db.query(deleteRateLimits, {
      keys: Object.keys(RATE_LIMITS).map(limit => `${limit}:${userId}`),
    });
  });

export const deleteOwnAccount = async (
  context: Context,
  caller: Caller,
): Promise<void> => {
  await requireConfirmation(context, caller);
  await deleteAccount(context, caller.userId);
};
