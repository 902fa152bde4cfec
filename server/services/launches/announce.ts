import { sharedPaths } from '@knotyard/contract/website';
import { claimDueLaunch, type DueLaunch } from '../../db/queries/launches';
import type { Context } from '../context';
import { awardKnots } from '../knots';
import { notify } from '../notifications/notify';

export const rewardLaunches = (
  context: Context,
  launches: DueLaunch[],
): Promise<void> =>
  awardKnots(
    context,
    ...launches.map(({ id, ownerId }) => ({
      userId: ownerId,
      cause: 'launch' as const,
      causeId: id,
    })),
  );

export const notifyLaunchLive = (
  context: Context,
  launch: DueLaunch,
): Promise<void> =>
  notify(context, {
    userId: launch.ownerId,
    kind: 'launch_live',
    title: `${launch.productName} is live`,
    detail: 'It’s on the launch board, and people can upvote it.',
    targetRef: sharedPaths.product(launch.productId),
  });

const announceNext = (context: Context): Promise<boolean> =>
  context.db.transaction(async () => {
    const [launch] = await context.db.query(claimDueLaunch, {});
    if (launch) {
      await rewardLaunches(context, [launch]);
      await notifyLaunchLive(context, launch);
    }
    return Boolean(launch);
  });

/** Each launch whose day has come is announced once, however late. */
export const announceDueLaunches = async (context: Context): Promise<void> => {
  if (await announceNext(context)) {
    await announceDueLaunches(context);
  }
};
