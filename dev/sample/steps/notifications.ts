import { parseJson } from '@knotyard/server/services/json';
import {
  markReadThrough,
  readNotifications,
} from '@knotyard/server/services/notifications/centre';
import type { Scene } from '../stage';

/** Everyone has kept up with all but the last day. */
export const readOldNotifications = async (scene: Scene): Promise<void> => {
  const { context } = scene;
  const lastVisit = scene.momentOf({ days: 1 });
  scene.travelTo(lastVisit);
  for (const userId of new Set(Object.values(scene.people))) {
    const { items } = parseJson(await readNotifications(context, userId));
    const seen = items.find(({ createdAt }) => new Date(createdAt) < lastVisit);
    if (seen) {
      await markReadThrough(context, userId, seen.id);
    }
  }
};
