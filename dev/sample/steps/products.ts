import type { PricingTier } from '@knotyard/contract/api/products';
import { shiftDay, startOf } from '@knotyard/contract/calendar';
import { createListing } from '@knotyard/server/services/listings/listings';
import { addTimelineNote } from '@knotyard/server/services/listings/notes';
import { seededRandom } from '../../seededRandom';
import { type ProductKey, PRODUCTS } from '../content/products';
import type { SampleProduct } from '../content/types';
import { drawLogo } from '../drawLogo';
import {
  asOwner,
  type Cast,
  centsOf,
  entriesOf,
  type Scene,
  type Stage,
} from '../stage';

/** One of the first `days` days of a month. */
const dayIn = (month: string, days: number, seed: string): string =>
  shiftDay(`${month}-01`, Math.floor(seededRandom(seed)() * days));

/** Early in its month, so that even the newest listing is two weeks old. */
export const listedAt = (stage: Stage, key: ProductKey): Date =>
  startOf(dayIn(stage.monthsAgo(PRODUCTS[key].age), 14, key));

const tiersOf = ({ pricing = {} }: SampleProduct): PricingTier[] =>
  entriesOf(pricing).flatMap(([interval, prices]) =>
    entriesOf(prices).map(([name, dollars]) => ({
      name,
      priceCents: centsOf(dollars),
      interval,
    })),
  );

export const addProducts = async (
  stage: Stage,
  { people }: Cast,
): Promise<Scene['products']> => {
  const { context } = stage;
  const products = {} as Scene['products'];
  for (const [key, sample] of entriesOf(PRODUCTS)) {
    const { name, tagline, logo, selfReportedCost = 0, notes = {} } = sample;
    stage.travelTo(listedAt(stage, key));
    products[key] = await createListing(context, people[key], {
      name,
      tagline,
      websiteUrl: `${key}.example`,
      logo: logo && (await drawLogo(...logo)),
      pricing: tiersOf(sample),
      statedCloudCost: centsOf(selfReportedCost),
    });

    for (const [months, text] of Object.entries(notes)) {
      const date = dayIn(stage.monthsAgo(Number(months)), 28, text);
      stage.travelTo(startOf(date));
      await addTimelineNote(context, asOwner(products[key]), { date, text });
    }
  }
  return products;
};
