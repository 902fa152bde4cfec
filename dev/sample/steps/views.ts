import { randomUUID } from 'node:crypto';
import { recordView } from '@knotyard/server/services/dashboard/views';
import { seededRandom } from '../../seededRandom';
import { type SampleTraffic, TRAFFIC } from '../content/views';
import { getEntries, type SeedState } from '../seedContext';

const countVisitors = (
  { days, daily: [first, last], today }: SampleTraffic,
  daysAgo: number,
): number => {
  const trend = last + ((first - last) * daysAgo) / days;
  const noise = 0.75 + seededRandom(`views ${daysAgo}`)() / 2;
  return daysAgo === 0 ? today : Math.round(trend * noise);
};

export const addViews = async (seed: SeedState): Promise<void> => {
  const { context, people, products } = seed;
  for (const [key, traffic] of getEntries(TRAFFIC)) {
    for (let days = 0; days < traffic.days; days++) {
      const visitors = Array.from(
        { length: countVisitors(traffic, days) },
        () => ({ installId: randomUUID() }),
      );
      const investors = getEntries(traffic.investors)
        .filter(([, visits]) => visits.includes(days))
        .map(([investor]) => ({ userId: people[investor] }));

      seed.setClock(seed.getPastInstant({ days }));
      await Promise.all(
        [...visitors, ...investors].map(viewer =>
          recordView(context, products[key].id, viewer),
        ),
      );
    }
  }
};
