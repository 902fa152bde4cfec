import { sharedPaths } from '@knotyard/contract/website';
import { claimDueLaunch, type DueLaunch } from '../../db/queries/launches';
import type { Context } from '../context';
import { awardKnots } from '../knots';
import { notify } from '../notifications/notify';

export const rewardLaunch = (
  context: Context,
  { id, ownerId }: DueLaunch,
): Promise<void> =>
  awardKnots(context, { userId: ownerId, cause: 'launch', causeId: id });

export const announceLaunch = async (
  context: Context,
  launch: DueLaunch,
): Promise<void> => {
  await rewardLaunch(context, launch);
  await notify(context, {
    userId: launch.ownerId,
    kind: 'launch_live',
    title: `${launch.productName} is live`,
    detail: 'It’s on the launch board, and people can upvote it.',
    targetRef: sharedPaths.product(launch.productId),
  });
};

const announceNext = (context: Context): Promise<boolean> =>
  context.db.transaction(async () => {
    const [launch] = await context.db.query(claimDueLaunch, {});
    if (launch) {
      await announceLaunch(context, launch);
    }
    return Boolean(launch);
  });

/** Each launch whose day has come is announced once, however late. */
export const announceDueLaunches = async (context: Context): Promise<void> => {
  if (await announceNext(context)) {
    await announceDueLaunches(context);
  }
};
