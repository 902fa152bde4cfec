import { parseJson } from '@knotyard/server/services/json';
import {
  markReadThrough,
  readNotifications,
} from '@knotyard/server/services/notifications/centre';
import type { SeedState } from '../seedContext';

/** Marks each user's notifications older than one day as read. */
export const markOldNotificationsRead = async (
  seed: SeedState,
): Promise<void> => {
  const { context } = seed;
  const lastVisit = seed.getPastInstant({ days: 1 });
  seed.setClock(lastVisit);
  for (const userId of new Set(Object.values(seed.people))) {
    const { items } = parseJson(await readNotifications(context, userId));
    const seen = items.find(({ createdAt }) => new Date(createdAt) < lastVisit);
    if (seen) {
      await markReadThrough(context, userId, seen.id);
    }
  }
};
