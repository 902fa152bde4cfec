import { randomUUID } from 'node:crypto';
import { recordView } from '@knotyard/server/services/dashboard/views';
import { seededRandom } from '../../seededRandom';
import { type SampleTraffic, TRAFFIC } from '../content/views';
import { entriesOf, type Scene } from '../stage';

const visitorCount = (
  { days, daily: [first, last], today }: SampleTraffic,
  daysAgo: number,
): number => {
  const trend = last + ((first - last) * daysAgo) / days;
  const luck = 0.75 + seededRandom(`views ${daysAgo}`)() / 2;
  return daysAgo === 0 ? today : Math.round(trend * luck);
};

export const addViews = async (scene: Scene): Promise<void> => {
  const { context, people, products } = scene;
  for (const [key, traffic] of entriesOf(TRAFFIC)) {
    for (let days = 0; days < traffic.days; days++) {
      const visitors = Array.from(
        { length: visitorCount(traffic, days) },
        () => ({ installId: randomUUID() }),
      );
      const investors = entriesOf(traffic.investors)
        .filter(([, visits]) => visits.includes(days))
        .map(([investor]) => ({ userId: people[investor] }));

      scene.travelTo(scene.momentOf({ days }));
      await Promise.all(
        [...visitors, ...investors].map(viewer =>
          recordView(context, products[key].id, viewer),
        ),
      );
    }
  }
};
